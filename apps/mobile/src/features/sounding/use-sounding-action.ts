import Wind from 'lucide-react-native/icons/wind';

import type { ViewerAction } from '../viewer/layout/action-stack';
import { useFrameState, useViewerSession } from '../viewer/viewer-context';
import { useOpenSounding } from './use-open-sounding';

/** Opens the sounding for the centre of a viewer's map, at the time of its frame. */
export function useSoundingAction(): ViewerAction {
  'use memo';
  const { viewerStore, frameStore } = useViewerSession();
  const hasPicture = useFrameState(({ picture }) => picture !== null);
  const openSounding = useOpenSounding();
  return {
    label: 'Sounding',
    icon: Wind,
    feature: 'soundings',
    isDisabled: !openSounding || !hasPicture,
    onPress: () => {
      const { picture } = frameStore.getState();
      if (picture) openSounding?.(viewerStore.getState().view.camera, picture.timeMs);
    },
  };
}
