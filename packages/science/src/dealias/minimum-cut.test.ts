import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { findMinimumCut } from './minimum-cut.ts';

const NODE_IDS = [0, 1, 2, 3, 4, 5];

const completeGraph = fc.tuple(
  ...NODE_IDS.map((id) =>
    fc.record({
      selectionCost: fc.integer({ min: -15, max: 15 }),
      links: fc.tuple(
        ...NODE_IDS.filter((neighborId) => neighborId !== id).map((neighborId) =>
          fc.record({ neighborId: fc.constant(neighborId), cost: fc.nat(4) }),
        ),
      ),
    }),
  ),
);

function getTotalCost(graph, selectedIds) {
  let totalCost = 0;
  for (const id of selectedIds) {
    totalCost += graph[id].selectionCost;
    for (const { neighborId, cost } of graph[id].links) {
      if (!selectedIds.includes(neighborId)) totalCost += cost;
    }
  }
  return totalCost;
}

it('finds a set as cheap as an exhaustive search does', () => {
  const subsets = Array.from({ length: 2 ** NODE_IDS.length }, (_, mask) =>
    NODE_IDS.filter((id) => mask & (1 << id)),
  );
  fc.assert(
    fc.property(completeGraph, (graph) => {
      const selectedIds = findMinimumCut(NODE_IDS, (id) => structuredClone(graph[id]));
      const expectedCost = Math.min(...subsets.map((subset) => getTotalCost(graph, subset)));
      expect(getTotalCost(graph, selectedIds)).toBe(expectedCost);
    }),
  );
});
