import type { FormulaParameters, FormulaSummary } from '@tornado/model/formula-api';
import { parseFormula } from '@tornado/model/formula/parse';
import { listFormulaInputs, type Formula } from '@tornado/model/formula/syntax';
import { BYTES_PER_MB, MS_PER_MINUTE } from '@tornado/model/units';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import { SingleFlight } from '../cache/single-flight.ts';
import type { ServerContext } from '../context.ts';
import { getSweepBytes, type PackedSweep } from '../radar/packed-sweep.ts';
import { getScanKey, type Scan } from '../radar/scan.ts';
import type { TaskInput, TaskName } from '../workers/tasks.ts';
import type { FormulaTaskInput } from './formula-tasks.ts';

/** Apart from the shared caches, so that formulas evict nothing that others use and reach no disk. */
const SWEEP_CACHE_BYTES = 32 * BYTES_PER_MB;

/** Per user. The longest loop in two panes takes about 80 evaluations and 160 requests. */
const REQUEST_LIMIT = { name: 'formula-requests', maxCount: 2400, windowMs: MS_PER_MINUTE };
const EVALUATION_LIMIT = { name: 'formula-evaluations', maxCount: 600, windowMs: MS_PER_MINUTE };

interface CutRequest {
  userId: string;
  scan: Scan;
  cutIndex: number;
}

/** Evaluates the formulas of custom products. A result is null when the cut lacks an input. */
export class Formulas {
  readonly #context: ServerContext;
  readonly #analysis: VolumeAnalysis;
  readonly #evaluations = new SingleFlight<PackedSweep | null>();
  readonly #sweeps = new LRUCache<string, PackedSweep>({
    maxSize: SWEEP_CACHE_BYTES,
    sizeCalculation: (sweep, key) => getSweepBytes(sweep) + key.length,
  });

  constructor(context: ServerContext, analysis: VolumeAnalysis) {
    this.#context = context;
    this.#analysis = analysis;
  }

  /** Returns the user's id. Rejects with 403 below Ultra, and with 429 past the request limit. */
  async authorizeUser(request: Pick<FastifyRequest, 'headers'>): Promise<string> {
    const { access, rateLimiter } = this.#context;
    await access.requireFeature(request, 'customProducts');
    const { sub: userId } = await access.requireSession(request);
    await rateLimiter.countRequest(REQUEST_LIMIT, userId);
    return userId;
  }

  /** A sweep whose one moment is FORMULA. It is shared, so callers must not modify it. */
  async getSweep(request: CutRequest, parameters: FormulaParameters): Promise<PackedSweep | null> {
    const formula = parseFormula(parameters.expression);
    const range = { min: parameters.min, max: parameters.max };
    const key = JSON.stringify([getScanKey(request.scan), request.cutIndex, formula, range]);
    const evaluateSweep = async () => {
      const input = await this.#loadTaskInput(request, formula);
      return input && this.runTask('computeFormulaSweep', { ...input, range });
    };
    const sweep = this.#sweeps.get(key) ?? (await this.#evaluations.run(key, evaluateSweep));
    if (sweep) this.#sweeps.set(key, sweep);
    return sweep;
  }

  async getSummary(request: CutRequest, expression: string): Promise<FormulaSummary | null> {
    const input = await this.#loadTaskInput(request, parseFormula(expression));
    return input && this.runTask('computeFormulaSummary', input);
  }

  /** All work for a formula goes through this, in arrival order and behind live radar. */
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>) {
    return this.#context.workerPool.runTask(name, input, { level: 'custom', dataTimeMs: 0 });
  }

  async #loadTaskInput(request: CutRequest, formula: Formula): Promise<FormulaTaskInput | null> {
    const { userId, scan, cutIndex } = request;
    await this.#context.rateLimiter.countRequest(EVALUATION_LIMIT, userId);
    const inputs = await Promise.all(
      listFormulaInputs(formula).map(async (product) => {
        const sweep = await this.#analysis.getProductSweep(scan, cutIndex, product);
        return sweep && { product, sweep };
      }),
    );
    return inputs.every((input) => input !== null) ? { formula, inputs } : null;
  }
}
