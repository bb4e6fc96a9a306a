import { useMemo, useState } from 'react';

import { useServices } from '../../services/services';
import { ViewerProvider } from '../viewer/viewer-provider';
import { FirstSiteChooser } from './first-site-chooser';
import { createLiveFrameSource } from './live-frame-source';
import { LiveViewer } from './live-viewer';
import { STORED_LIVE_VIEW } from './stored-live-view';

export function RadarScreen() {
  const { api, keyValueStore } = useServices();
  const source = useMemo(() => createLiveFrameSource(api), [api]);
  const [initialView, setInitialView] = useState(() => keyValueStore.getValue(STORED_LIVE_VIEW));

  if (!initialView) return <FirstSiteChooser onChoose={setInitialView} />;
  return (
    <ViewerProvider source={source} initialView={initialView}>
      <LiveViewer />
    </ViewerProvider>
  );
}
