/** The source of the current time. Injected so that tests and replays can control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}
