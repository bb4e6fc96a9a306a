import { ApiError } from './api-error.ts';

/** Refuses work at once when a queue is full. Clients retry after a short delay. */
export class BusyError extends ApiError {
  override name = 'BusyError';

  constructor() {
    super(503, { code: 'busy', message: 'The server is busy; retry in a few seconds' });
  }
}
