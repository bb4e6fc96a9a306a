import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../../services/services';
import { ScanListStatusContext, useScanListStatus } from '../viewer/status/scan-list-status';
import { useLoopTimer } from '../viewer/use-loop-timer';
import { useViewerSession, ViewerContext } from '../viewer/viewer-context';
import { OrbitController } from './canvas/orbit-controller';
import { VolumeLoader } from './loading/volume-loader';
import { Storm3dContext } from './storm-3d-context';

/**
 * Loads grids for the surrounding viewer. Inside it, the viewer's hooks and controls see one frame
 * for each volume, and the time of the grid on screen.
 */
export function Storm3dProvider({ children }: { children: ReactNode }) {
  const mapSession = useViewerSession();
  const { isVisible } = mapSession;
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [session] = useState(() => ({
    loader: new VolumeLoader(mapSession, api, queryClient),
    controller: new OrbitController(mapSession.viewerStore),
  }));
  const { loader, controller } = session;
  const viewerSession = useMemo(
    () => ({ ...mapSession, frameStore: loader.frameStore, is3d: true }),
    [mapSession, loader],
  );
  const scanListStatus = useScanListStatus();
  const retryLoading = () => {
    scanListStatus.retryLoading();
    loader.retryFailedDownloads();
  };

  useLoopTimer(viewerSession, isVisible);
  useEffect(() => (isVisible ? loader.startLoading() : undefined), [loader, isVisible]);
  useEffect(() => (isVisible ? controller.followViewer() : undefined), [controller, isVisible]);
  // A successful poll of the scan list shows that the server can be reached again.
  useEffect(() => {
    if (isVisible) loader.retryFailedDownloads();
  }, [loader, isVisible, scanListStatus.fetchTimeMs]);

  return (
    <Storm3dContext value={session}>
      <ViewerContext value={viewerSession}>
        <ScanListStatusContext value={{ ...scanListStatus, retryLoading }}>
          {children}
        </ScanListStatusContext>
      </ViewerContext>
    </Storm3dContext>
  );
}
