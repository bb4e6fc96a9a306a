/** Larger than any tornado core. It bounds the work that one search spends in noise. */
const MAX_GROUP_SIZE = 300;
/** Costs below this are rounding error. */
const COST_TOLERANCE = 1e-4;

/** The cost of selecting one node. Links must be mutual, though their two costs may differ. */
export interface NodeCosts {
  /** Negative where selecting the node is a gain. */
  selectionCost: number;
  /** `cost`, never negative, is paid when this node is selected and `neighborId` is not. */
  links: { neighborId: number; cost: number }[];
}

interface FlowNode extends NodeCosts {
  id: number;
  isSelected: boolean;
}

/**
 * Returns the ids of the set of nodes with the lowest total cost, by maximum flow along shortest
 * augmenting paths: each gain flows through links to the nearest costs, and nodes whose gain cannot
 * be absorbed are selected. The graph is built on demand, outward from `seedIds`, and
 * the links that `getCosts` returns are modified.
 */
export function findMinimumCut(seedIds: number[], getCosts: (id: number) => NodeCosts): number[] {
  const nodes = new Map<number, FlowNode>();
  const getNode = (id: number) => {
    let node = nodes.get(id);
    if (!node) {
      const { selectionCost, links } = getCosts(id);
      node = { id, isSelected: false, selectionCost, links };
      nodes.set(id, node);
    }
    return node;
  };

  seedIds.forEach(getNode);
  // The iterator also visits the nodes that the searches add.
  for (const node of nodes.values()) drainGain(node, getNode);
  return [...nodes.values()].filter((node) => node.isSelected).map((node) => node.id);
}

function drainGain(source: FlowNode, getNode: (id: number) => FlowNode): void {
  while (source.selectionCost < -COST_TOLERANCE && !source.isSelected) {
    const { sink, parents } = findNearestSink(source, getNode);
    if (sink) {
      const path = [sink];
      for (let node = parents.get(sink); node; node = parents.get(node)) path.push(node);
      pushFlow(path.reverse());
    } else if (parents.size > MAX_GROUP_SIZE) {
      return;
    } else {
      for (const node of parents.keys()) node.isSelected = true;
    }
  }
}

/** Breadth-first search over unsaturated links. `parents` has every node that was reached. */
function findNearestSink(source: FlowNode, getNode: (id: number) => FlowNode) {
  const parents = new Map<FlowNode, FlowNode | null>().set(source, null);
  for (const node of parents.keys()) {
    if (parents.size > MAX_GROUP_SIZE) break;
    for (const link of node.links) {
      if (link.cost <= COST_TOLERANCE) continue;
      const neighbor = getNode(link.neighborId);
      if (neighbor.isSelected || parents.has(neighbor)) continue;
      parents.set(neighbor, node);
      if (neighbor.selectionCost > COST_TOLERANCE) return { sink: neighbor, parents };
    }
  }
  return { sink: null, parents };
}

function getLink(from: FlowNode, to: FlowNode) {
  return from.links.find((link) => link.neighborId === to.id)!;
}

function pushFlow(path: FlowNode[]): void {
  const source = path[0]!;
  const sink = path.at(-1)!;
  let flow = Math.min(-source.selectionCost, sink.selectionCost);
  for (let step = 1; step < path.length; step++) {
    flow = Math.min(flow, getLink(path[step - 1]!, path[step]!).cost);
  }
  for (let step = 1; step < path.length; step++) {
    getLink(path[step - 1]!, path[step]!).cost -= flow;
    getLink(path[step]!, path[step - 1]!).cost += flow;
  }
  source.selectionCost += flow;
  sink.selectionCost -= flow;
}
