/** Costs below this are rounding error. */
const COST_TOLERANCE = 1e-4;

/** The cost of selecting one node. Links must be mutual, though their two costs may differ. */
export interface NodeCosts {
  /** Negative where selecting the node is a gain. */
  selectionCost: number;
  /** `cost`, never negative, is paid when this node is selected and `neighborId` is not. */
  links: { neighborId: number; cost: number }[];
}

interface FlowNode {
  id: number;
  selectionCost: number;
  /** `neighbor` caches the node of `neighborId`. */
  links: { neighborId: number; cost: number; neighbor: FlowNode | null }[];
  isSelected: boolean;
  /** The latest search that reached this node, and the node that it came from. */
  search: FlowNode[] | null;
  parent: FlowNode | null;
}

interface FlowGraph {
  getNode: (id: number) => FlowNode;
  maxGroupSize: number;
}

/**
 * Returns the ids of the set of nodes with the lowest total cost, by maximum flow along shortest
 * augmenting paths: each gain flows through links to the nearest costs, and nodes whose gain cannot
 * be absorbed are selected. The graph is built on demand, outward from `seedIds`. A search that
 * reaches more than `maxGroupSize` nodes is abandoned.
 */
export function findMinimumCut(
  seedIds: number[],
  getCosts: (id: number) => NodeCosts,
  maxGroupSize = Infinity,
): number[] {
  const nodes = new Map<number, FlowNode>();
  const getNode = (id: number) => {
    let node = nodes.get(id);
    if (!node) {
      node = createNode(id, getCosts(id));
      nodes.set(id, node);
    }
    return node;
  };
  const graph = { getNode, maxGroupSize };

  seedIds.forEach(getNode);
  // The iterator also visits the nodes that the searches add.
  for (const node of nodes.values()) drainGain(node, graph);
  return [...nodes.values()].filter((node) => node.isSelected).map((node) => node.id);
}

function createNode(id: number, costs: NodeCosts): FlowNode {
  const { selectionCost } = costs;
  const links = costs.links.map(({ neighborId, cost }) => ({ neighborId, cost, neighbor: null }));
  return { id, selectionCost, links, isSelected: false, search: null, parent: null };
}

function drainGain(source: FlowNode, graph: FlowGraph): void {
  while (source.selectionCost < -COST_TOLERANCE && !source.isSelected) {
    const { sink, reached } = findNearestSink(source, graph);
    if (sink) {
      const path = [sink];
      for (let node = sink.parent; node; node = node.parent) path.push(node);
      pushFlow(path.reverse());
    } else if (reached.length > graph.maxGroupSize) {
      return;
    } else {
      for (const node of reached) node.isSelected = true;
    }
  }
}

/** Breadth-first search over unsaturated links. Sets the `parent` of every node that it reaches. */
function findNearestSink(source: FlowNode, { getNode, maxGroupSize }: FlowGraph) {
  const reached = [source];
  source.search = reached;
  source.parent = null;
  for (const node of reached) {
    if (reached.length > maxGroupSize) break;
    for (const link of node.links) {
      if (link.cost <= COST_TOLERANCE) continue;
      link.neighbor ??= getNode(link.neighborId);
      const { neighbor } = link;
      if (neighbor.isSelected || neighbor.search === reached) continue;
      neighbor.search = reached;
      neighbor.parent = node;
      reached.push(neighbor);
      if (neighbor.selectionCost > COST_TOLERANCE) return { sink: neighbor, reached };
    }
  }
  return { sink: null, reached };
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
