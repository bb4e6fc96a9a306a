import type { GridView } from '@tornado/model/grid-view';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ViewerStore } from '../viewer/viewer-store';
import type { OrbitController } from './canvas/orbit-controller';
import type { VolumeLoader } from './loading/volume-loader';
import type { VolumePicture } from './loading/volume-picture';

interface Storm3dSession {
  loader: VolumeLoader;
  controller: OrbitController;
}

export const Storm3dContext = createContext<Storm3dSession | undefined>(undefined);

export function useStorm3dSession(): Storm3dSession {
  const session = use(Storm3dContext);
  if (!session) throw new Error('useStorm3dSession requires a Storm3dProvider');
  return session;
}

export function useVolumePicture(): VolumePicture | null {
  return useStore(useStorm3dSession().loader.pictureStore, (state) => state.picture);
}

/** Does nothing until the view has been framed. */
export function updateGridView(viewerStore: ViewerStore, changes: Partial<GridView>): void {
  const { view, updateView } = viewerStore.getState();
  if (view.gridView) updateView({ gridView: { ...view.gridView, ...changes } });
}
