import type { StormMotion } from '@tornado/model/storm-motion';
import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { CameraController } from '../map/camera-controller';
import { useFormat, type Format } from '../settings/use-format';
import type { FrameState } from './frames/frame-state';
import type { ViewerSession } from './viewer-session';
import type { ViewerState } from './viewer-store';

interface ViewerContextValue extends ViewerSession {
  /** Shared by all panes. `view.camera` follows it whenever it comes to rest. */
  camera: CameraController;
  /** Set on the UI thread while the storm motion arrow is dragged. */
  draggedMotion: SharedValue<StormMotion | null>;
  /** False while another screen or app is in front. Nothing loads then. */
  isVisible: boolean;
  /** Set for the slots that the 3D view renders. */
  is3d?: boolean;
}

export const ViewerContext = createContext<ViewerContextValue | undefined>(undefined);

export function useViewerSession(): ViewerContextValue {
  const session = use(ViewerContext);
  if (!session) throw new Error('useViewerSession requires a ViewerProvider');
  return session;
}

/** Selects from what the user asked for. */
export function useViewerState<Value>(selector: (state: ViewerState) => Value): Value {
  return useStore(useViewerSession().viewerStore, selector);
}

/** Selects from what has loaded and what is drawn. */
export function useFrameState<Value>(selector: (state: FrameState) => Value): Value {
  return useStore(useViewerSession().frameStore, selector);
}

/** The user's units, and times for the viewer's site. */
export function useViewerFormat(): Format {
  const timeZone = useViewerState((state) => state.site.timeZone);
  return useFormat(timeZone, { isHistoric: !useViewerSession().source.isLive });
}
