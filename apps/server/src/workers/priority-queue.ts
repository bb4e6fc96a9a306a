import { Piscina, type TaskQueue } from 'piscina';

/**
 * Most urgent first. A `response` task is the short last step before a reply; a `decode` task is
 * one of the many steps that process a volume.
 */
const PRIORITY_LEVELS = [
  'live-response',
  'live-decode',
  'archive-response',
  'archive-decode',
  'background',
] as const;
export type PriorityLevel = (typeof PRIORITY_LEVELS)[number];

export interface TaskPriority {
  level: PriorityLevel;
  /** Within a level, the task with the newest data runs first; ties run in arrival order. */
  dataTimeMs: number;
}

type QueuedTask = Parameters<TaskQueue['push']>[0];

function getPriority(task: QueuedTask): TaskPriority {
  return Reflect.get(task, Piscina.queueOptionsSymbol) as TaskPriority;
}

/** Negative when `first` must run before `second`. */
function comparePriorities(first: TaskPriority, second: TaskPriority): number {
  const levelOrder = PRIORITY_LEVELS.indexOf(first.level) - PRIORITY_LEVELS.indexOf(second.level);
  return levelOrder || second.dataTimeMs - first.dataTimeMs;
}

export class PriorityTaskQueue implements TaskQueue {
  #tasks: QueuedTask[] = [];

  get size(): number {
    return this.#tasks.length;
  }

  countTasks(level: PriorityLevel): number {
    return this.#tasks.filter((task) => getPriority(task).level === level).length;
  }

  push(task: QueuedTask): void {
    const previousIndex = this.#tasks.findLastIndex(
      (queuedTask) => comparePriorities(getPriority(queuedTask), getPriority(task)) <= 0,
    );
    this.#tasks.splice(previousIndex + 1, 0, task);
  }

  shift(): QueuedTask | null {
    return this.#tasks.shift() ?? null;
  }

  /** Piscina returns the task that it has just shifted when no worker is free. */
  unshift(task: QueuedTask): void {
    this.#tasks.unshift(task);
  }

  remove(task: QueuedTask): void {
    this.#tasks = this.#tasks.filter((queuedTask) => queuedTask !== task);
  }
}
