import type { QueryClient } from '@tanstack/react-query';
import type { ExportPane } from '@tornado/render/export-card';
import type { RenderContext } from '@tornado/render/painter';

import type { TileStore } from '../../map/tile-store';
import type { Format } from '../../settings/use-format';
import type { ViewerSession } from '../../viewer/viewer-session';

export interface ExportContext {
  session: ViewerSession;
  renderContext: RenderContext;
  tileStore: TileStore;
  queryClient: QueryClient;
  format: Format;
  dataLabel: string | undefined;
}

/** One picture, or one frame of a video. */
export interface ExportFrame {
  timeMs: number;
  panes: ExportPane[];
  renderContext: RenderContext;
  /** The credit for the roads; empty when there are none. */
  mapAttribution: string;
}

export interface VideoOptions {
  durationSeconds: number;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}
