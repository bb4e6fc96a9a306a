import type { FloodEstimate, FloodInput } from '@tornado/model/road-flood';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';

/** Warnings and reports are feeds, which have their own metrics. */
const ON_DEMAND_INPUTS = ['oneHourRain', 'threeHourRain', 'guidance'] as const;
/** A site that nobody views is not updated, and must not look like an overdue input. */
const VIEWED_DURATION_MS = 2 * MS_PER_MINUTE;

/** Adds gauges over the sites that are being viewed. Returns the function that records an estimate. */
export function addInputMetrics({ metrics, clock }: ServerContext) {
  const estimatesBySite = new Map<string, Pick<FloodEstimate, 'inputs'> & { timeMs: number }>();

  /** `summarize` returns undefined to omit an input's sample. */
  function addGauge(
    name: string,
    help: string,
    summarize: (inputs: FloodInput[]) => number | undefined,
  ) {
    const readValues = () => {
      const estimates = [...estimatesBySite.values()].filter(
        ({ timeMs }) => clock.getTimeMs() - timeMs < VIEWED_DURATION_MS,
      );
      return Object.fromEntries(
        ON_DEMAND_INPUTS.flatMap((inputName) => {
          const value = summarize(estimates.map(({ inputs }) => inputs[inputName]));
          return value === undefined ? [] : [[inputName, value] as const];
        }),
      );
    };
    metrics.addGauge({ name, help, labelName: 'input', readValues });
  }

  addGauge(
    'tornado_flood_input_age_seconds',
    'Age of the oldest road flood input in use',
    (inputs) => {
      const timesMs = inputs.flatMap(({ timeMs }) => timeMs ?? []);
      if (timesMs.length === 0) return undefined;
      return (clock.getTimeMs() - Math.min(...timesMs)) / MS_PER_SECOND;
    },
  );
  addGauge(
    'tornado_flood_input_failed_sites',
    'Viewed sites whose latest request for a road flood input failed',
    (inputs) => inputs.filter(({ status }) => status === 'failed').length,
  );

  return ({ rainSiteId, inputs }: FloodEstimate): void => {
    estimatesBySite.set(rainSiteId, { inputs, timeMs: clock.getTimeMs() });
  };
}
