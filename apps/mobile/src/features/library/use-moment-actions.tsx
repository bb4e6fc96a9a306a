import { useQueryClient } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../../services/use-device-status';
import { getLastPosition } from '../../services/use-location';
import { Banner } from '../../ui/banner';
import { limitZoomNearUser } from '../share/public-view';
import { ShareSheet } from '../share/share-sheet';
import type { ViewerAction } from '../viewer/layout/action-stack';
import type { MapLayer } from '../viewer/map-layer';
import { useScanListStatus } from '../viewer/status/scan-list-status';
import { useFrameState, useViewerSession } from '../viewer/viewer-context';
import { SaveSheet } from './save-sheet';

const CONFIRMATION_DURATION_MS = 4000;

type SheetName = 'save' | 'share';

/** A viewer's Save and Share buttons, their sheets, and the notice that confirms a save. */
export function useMomentActions(layers: MapLayer[], momentId: string | undefined) {
  'use memo';
  const { viewerStore, frameStore } = useViewerSession();
  const queryClient = useQueryClient();
  const hasPicture = useFrameState((state) => state.picture?.frame.scan.detail !== undefined);
  const isReachable = useScanListStatus().status !== 'offline';
  const isOnline = useIsOnline() && isReachable;
  // Undefined until a sheet is first opened, so that a viewer starts without them.
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>();
  const [isSaveConfirmed, setIsSaveConfirmed] = useState(false);
  const wasLiveRef = useRef(false);

  useEffect(() => {
    if (!isSaveConfirmed) return;
    const timer = setTimeout(() => setIsSaveConfirmed(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSaveConfirmed]);

  /** Stops on the drawn frame, so that a new sweep does not replace it while the user types. */
  const openSheet = (name: SheetName) => {
    const { view, updateView } = viewerStore.getState();
    const { picture } = frameStore.getState();
    wasLiveRef.current = view.frameTimeMs === 'live';
    viewerStore.setState({ isPlaying: false });
    if (picture) updateView({ frameTimeMs: picture.frame.timeMs });
    if (name === 'share')
      updateView({ camera: limitZoomNearUser(view.camera, getLastPosition(queryClient)) });
    setOpenSheetName(name);
  };
  const closeSheet = () => {
    if (wasLiveRef.current) viewerStore.getState().updateView({ frameTimeMs: 'live' });
    setOpenSheetName(null);
  };

  const actions: ViewerAction[] = [
    { label: 'Save', icon: Bookmark, isDisabled: !hasPicture, onPress: () => openSheet('save') },
    {
      label: 'Share',
      icon: Share,
      isDisabled: !hasPicture || !isOnline,
      onPress: () => openSheet('share'),
    },
  ];
  return {
    actions,
    notice: isSaveConfirmed && <Banner icon={Check} message="Saved to your Library" />,
    sheets: openSheetName !== undefined && (
      <>
        <SaveSheet
          isOpen={openSheetName === 'save'}
          layers={layers}
          onSaved={() => setIsSaveConfirmed(true)}
          onClose={closeSheet}
        />
        <ShareSheet
          isOpen={openSheetName === 'share'}
          layers={layers}
          momentId={momentId}
          onClose={closeSheet}
        />
      </>
    ),
  };
}
