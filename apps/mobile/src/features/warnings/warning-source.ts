import type { StormReport } from '@tornado/model/storm-report';
import type { Warning } from '@tornado/model/warning';

import type { FeedState } from '../feeds/use-feed';

/** The warnings and reports of one viewer: live ones, or those of a past day. Memoise it. */
export interface WarningSource {
  /** Live: the versions that have not ended. Otherwise: every version in the viewer's time span. */
  warnings: FeedState<Warning[]>;
  /** Live only: the earlier versions, for frames before the newest. */
  history?: Warning[];
  /** Set when the watches in `warnings` come from a separate request, which can fail alone. */
  watches?: FeedState<unknown>;
  reports: FeedState<StormReport[]>;
  /** The API path that answers `{ text }` for one version. */
  getTextPath: (warning: Warning) => string;
}
