/**
 * Most urgent first. A `response` task is the short last step before a reply; a `decode` task is
 * one of the many steps that process a volume; a `custom` task evaluates a user's expression.
 */
export const PRIORITY_LEVELS = [
  'live-response',
  'live-decode',
  'archive-response',
  'custom',
  'archive-decode',
  'background',
] as const;
type PriorityLevel = (typeof PRIORITY_LEVELS)[number];

export interface TaskPriority {
  level: PriorityLevel;
  /** Within a level, the task with the newest data runs first; ties run in arrival order. */
  dataTimeMs: number;
}

/** Negative when `first` must run before `second`. */
function comparePriorities(first: TaskPriority, second: TaskPriority): number {
  const levelOrder = PRIORITY_LEVELS.indexOf(first.level) - PRIORITY_LEVELS.indexOf(second.level);
  return levelOrder || second.dataTimeMs - first.dataTimeMs;
}

export class PriorityQueue<Item> {
  #entries: { item: Item; priority: TaskPriority }[] = [];

  countItems(level: PriorityLevel): number {
    return this.#entries.filter(({ priority }) => priority.level === level).length;
  }

  enqueue(item: Item, priority: TaskPriority): void {
    const previousIndex = this.#entries.findLastIndex(
      (entry) => comparePriorities(entry.priority, priority) <= 0,
    );
    this.#entries.splice(previousIndex + 1, 0, { item, priority });
  }

  removeItem(item: Item): void {
    this.#entries = this.#entries.filter((entry) => entry.item !== item);
  }

  dequeue(): Item | undefined {
    return this.#entries.shift()?.item;
  }
}
