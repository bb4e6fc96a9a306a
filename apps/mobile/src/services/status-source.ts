/** A boolean status of the device. */
export interface StatusSource {
  /** Calls `listener` with the current status and each change. Returns an unsubscribe function. */
  subscribe: (listener: (status: boolean) => void) => () => void;
}
