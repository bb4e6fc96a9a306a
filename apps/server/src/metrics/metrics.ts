import { Gauge, Registry } from '@prometheus-io/client';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

/** Below Prometheus's default scrape timeout of 10 seconds. */
const READ_TIMEOUT_MS = 5000;

/** A label's values must come from a small fixed set, and never from a request. */
type GaugeDefinition = { name: string; help: string } & (
  | { readValue: () => number | Promise<number> }
  | { labelName: string; readValues: () => ValuesByLabel | Promise<ValuesByLabel> }
);
type ValuesByLabel = Record<string, number>;

/** This process's Prometheus metrics. Each feature adds its own. */
export class Metrics {
  readonly registry = new Registry();
  readonly #logger: Logger;

  constructor(logger: Logger) {
    this.#logger = logger;
  }

  /** The gauge is read at each scrape. If that fails, the scrape omits it and keeps the others. */
  addGauge(definition: GaugeDefinition): void {
    const { name, help } = definition;
    const gauge: Gauge<string> = new Gauge({
      name,
      help,
      labelNames: 'labelName' in definition ? [definition.labelName] : [],
      registers: [this.registry],
      collect: async () => {
        const samples = await pTimeout(readSamples(definition), {
          milliseconds: READ_TIMEOUT_MS,
        }).catch((error: unknown) => {
          this.#logger.warn(`Metric ${name} is unavailable: ${String(error)}`);
          return [];
        });
        gauge.reset();
        // A reset leaves an unlabelled gauge at zero, which would pass for a measurement.
        gauge.remove({});
        for (const { labels, value } of samples) gauge.set(labels, value);
      },
    });
  }
}

async function readSamples(definition: GaugeDefinition) {
  if ('readValue' in definition) return [{ labels: {}, value: await definition.readValue() }];
  return Object.entries(await definition.readValues()).map(([label, value]) => ({
    labels: { [definition.labelName]: label },
    value,
  }));
}
