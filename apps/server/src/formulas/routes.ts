import { apiErrorSchema } from '@tornado/model/api-error';
import { expressionSchema } from '@tornado/model/custom-product';
import { formulaParametersSchema, formulaSummarySchema } from '@tornado/model/formula-api';
import { parseFormula } from '@tornado/model/formula/parse';
import { listFormulaInputs } from '@tornado/model/formula/syntax';
import { getSectionLine, sectionQuerySchema } from '@tornado/model/grid-api';
import { parsePatchRegion, patchRegionNameSchema } from '@tornado/model/patch-window';
import type { RevisionAddress } from '@tornado/model/radar-api';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import type { ServerContext } from '../context.ts';
import { createTiltStackReader } from '../grids/tilt-stack.ts';
import { createNotFoundError, type ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { BINARY_MESSAGE_RESPONSES, sendImmutableBody } from '../http/binary-response.ts';
import { getImmutableCacheControl } from '../http/cache-control.ts';
import { chooseContentEncoding } from '../http/content-encoding.ts';
import type { Radar } from '../radar/radar.ts';
import { cutParamsSchema, revisionParamsSchema } from '../radar/route-params.ts';
import type { Scan } from '../radar/scan.ts';
import { Formulas } from './formulas.ts';

const REVISION_ROUTE = '/sites/:siteId/scans/:scanId/:revision';

function createMissingInputError({ scanId }: Scan, cutIndex: number): ApiError {
  return createNotFoundError(`Scan ${scanId} lacks an input of the formula in cut ${cutIndex}`);
}

export function registerFormulaRoutes(
  app: App,
  context: ServerContext,
  radar: Radar,
  analysis: VolumeAnalysis,
): void {
  const formulas = new Formulas(context, analysis);
  const readTiltStack = createTiltStackReader(radar);

  async function authorizeRequest(request: FastifyRequest<{ Params: RevisionAddress }>) {
    const userId = await formulas.authorizeUser(request);
    const { isLive } = await radar.authorizeScan(request);
    const { siteId, scanId, revision } = request.params;
    return { userId, scan: { siteId, scanId, revision, isLive } };
  }

  app.get(
    `${REVISION_ROUTE}/cuts/:cutIndex/formula/:region`,
    {
      schema: {
        summary: "One region of a formula's values on one cut, encoded from min to max",
        params: cutParamsSchema.extend({ region: patchRegionNameSchema }),
        querystring: formulaParametersSchema,
        response: BINARY_MESSAGE_RESPONSES,
      },
      compress: false,
    },
    async (request, reply) => {
      const { userId, scan } = await authorizeRequest(request);
      const { cutIndex } = request.params;
      const sweep = await formulas.getSweep({ userId, scan, cutIndex }, request.query);
      if (!sweep) throw createMissingInputError(scan, cutIndex);

      const region = parsePatchRegion(request.params.region)!;
      const encoding = chooseContentEncoding(request.headers['accept-encoding']);
      const body = await formulas.runTask('renderPatch', {
        sweep,
        product: 'FORMULA',
        region,
        encoding,
      });
      return sendImmutableBody(reply, body, encoding, 'private');
    },
  );

  app.get(
    `${REVISION_ROUTE}/cuts/:cutIndex/formula-summary`,
    {
      schema: {
        summary: "The range of a formula's values on one cut",
        params: cutParamsSchema,
        querystring: z.object({ expression: expressionSchema }),
        response: { 200: formulaSummarySchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { userId, scan } = await authorizeRequest(request);
      const { cutIndex } = request.params;
      const { expression } = request.query;
      const summary = await formulas.getSummary({ userId, scan, cutIndex }, expression);
      if (!summary) throw createMissingInputError(scan, cutIndex);
      reply.header('cache-control', getImmutableCacheControl('private'));
      return summary;
    },
  );

  app.get(
    `${REVISION_ROUTE}/cross-sections/formula`,
    {
      schema: {
        summary: "A vertical slice through a formula's values on all tilts",
        params: revisionParamsSchema,
        querystring: formulaParametersSchema.safeExtend(sectionQuerySchema.shape),
        response: BINARY_MESSAGE_RESPONSES,
      },
      compress: false,
    },
    async (request, reply) => {
      const { query } = request;
      const { userId, scan } = await authorizeRequest(request);
      const stack = await readTiltStack(scan, query, {
        product: 'FORMULA',
        inputProducts: listFormulaInputs(parseFormula(query.expression)),
        readSweep: (cut) => formulas.getSweep({ ...cut, userId }, query),
      });
      const line = getSectionLine(query);
      const encoding = chooseContentEncoding(request.headers['accept-encoding']);
      const body = await formulas.runTask('renderCrossSection', { stack, line, encoding });
      return sendImmutableBody(reply, body, encoding, 'private');
    },
  );
}
