import { useIsFocused } from '@react-navigation/native';
import type { RadarView } from '@tornado/model/radar-view';
import type { StormMotion } from '@tornado/model/storm-motion';
import { useMemo, useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useIsForeground } from '../../services/use-device-status';
import type { FrameSource } from './frames/frame-source';
import { ScanListStatusContext } from './status/scan-list-status';
import { useFrameLoading } from './use-frame-loading';
import { useViewerCamera } from './use-viewer-camera';
import { ViewerContext } from './viewer-context';
import { createViewerSession } from './viewer-session';

interface ViewerProviderProps {
  /** `source` and `initialView` are read once. Change the provider's `key` to replace them. */
  source: FrameSource;
  initialView: RadarView;
  children: ReactNode;
}

/** Owns one viewer's state. It loads and plays only while its screen is visible. */
export function ViewerProvider({ source, initialView, children }: ViewerProviderProps) {
  const [session] = useState(() =>
    createViewerSession(source, initialView, Dimensions.get('window')),
  );
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const camera = useViewerCamera(session.viewerStore);
  const draggedMotion = useSharedValue<StormMotion | null>(null);
  const scanListStatus = useFrameLoading(session, isVisible);

  const value = useMemo(
    () => ({ ...session, camera, draggedMotion, isVisible }),
    [session, camera, draggedMotion, isVisible],
  );
  return (
    <ViewerContext value={value}>
      <ScanListStatusContext value={scanListStatus}>{children}</ScanListStatusContext>
    </ViewerContext>
  );
}
