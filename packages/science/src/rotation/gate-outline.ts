/** A gate, or the corner at its near, counter-clockwise side. */
export interface GridPoint {
  column: number;
  row: number;
}

/** Each side of a cell in walking order: the neighbour across it, and its two corners. */
const CELL_SIDES = [
  { neighbor: [0, -1], start: [0, 0], end: [1, 0] },
  { neighbor: [1, 0], start: [1, 0], end: [1, 1] },
  { neighbor: [0, 1], start: [1, 1], end: [0, 1] },
  { neighbor: [-1, 0], start: [0, 1], end: [0, 0] },
] as const;

/** Splits cells into groups that are connected through shared sides. */
export function groupConnectedCells<Cell extends GridPoint>(cells: Cell[]): Cell[][] {
  const unvisited = new Map(cells.map((cell) => [getKey(cell), cell]));
  const groups: Cell[][] = [];
  for (const [key, seed] of unvisited) {
    unvisited.delete(key);
    const group = [seed];
    for (const cell of group) {
      for (const { neighbor } of CELL_SIDES) {
        const neighborCell = unvisited.get(getKey(addStep(cell, neighbor)));
        if (!neighborCell) continue;
        unvisited.delete(getKey(neighborCell));
        group.push(neighborCell);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** The boundaries of a set of cells, holes included, as closed rings of corners. */
export function traceOutline(cells: GridPoint[]): GridPoint[][] {
  const cellKeys = new Set(cells.map(getKey));
  const edges = cells.flatMap((cell) =>
    CELL_SIDES.filter(({ neighbor }) => !cellKeys.has(getKey(addStep(cell, neighbor)))).map(
      ({ start, end }) => ({ start: addStep(cell, start), end: addStep(cell, end) }),
    ),
  );

  // As many edges leave each corner as enter it, so a walk can only stop where it began.
  const rings: GridPoint[][] = [];
  while (edges.length > 0) {
    const ring = [edges[0]!.start];
    let edgeIndex = 0;
    while (edgeIndex >= 0) {
      const { end } = edges.splice(edgeIndex, 1)[0]!;
      ring.push(end);
      edgeIndex = edges.findIndex(
        ({ start }) => start.column === end.column && start.row === end.row,
      );
    }
    rings.push(ring);
  }
  return rings;
}

function addStep(point: GridPoint, [columnStep, rowStep]: readonly [number, number]): GridPoint {
  return { column: point.column + columnStep, row: point.row + rowStep };
}

function getKey({ column, row }: GridPoint): string {
  return `${column},${row}`;
}
