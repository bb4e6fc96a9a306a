import { useQueryClient } from '@tanstack/react-query';
import { getViewColors } from '@tornado/model/color-settings';
import type { MomentText } from '@tornado/model/saved-moment';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';

import { requestPersistentStorage } from '../../services/persistent-storage';
import { useServices } from '../../services/services';
import { useColorSettings } from '../colors/use-color-settings';
import { useViewExporter } from '../share/export/use-view-exporter';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { collectBundle } from './collect-bundle';
import { MomentFormSheet } from './moment-form-sheet';
import { getDefaultTitle } from './moment-text';
import { useMomentStore, useRefreshLibrary } from './use-moments';
import { useViewSummary } from './use-view-summary';

const EMPTY_TEXT = { title: '', note: '' };

interface SaveSheetProps {
  isOpen: boolean;
  layers: MapLayer[];
  onSaved: () => void;
  onClose: () => void;
}

/** Saves what the surrounding viewer shows. */
export function SaveSheet({ isOpen, layers, onSaved, onClose }: SaveSheetProps) {
  const { clock, createUuid, diagnostics } = useServices();
  const queryClient = useQueryClient();
  const session = useViewerSession();
  const colorSettings = useColorSettings();
  const exporter = useViewExporter();
  const store = useMomentStore();
  const refreshLibrary = useRefreshLibrary();
  const defaultTitle = useViewerState(({ view }) => getDefaultTitle(view));

  async function saveMoment(text: MomentText) {
    // A lost GPU context must not prevent the save.
    const thumbnailUri = await exporter.exportThumbnail().catch((error: unknown) => {
      void diagnostics.recordError(error);
      return '';
    });
    const bundle = await collectBundle(session, layers, queryClient, getViewColors(colorSettings));
    await store.addMoment(
      { ...text, id: createUuid(), view: bundle.view, createdAtMs: clock.getTimeMs() },
      { thumbnailUri, bundle: encodeMomentBundle(bundle) },
    );
    void requestPersistentStorage();
    await refreshLibrary();
    onSaved();
  }

  return (
    <MomentFormSheet
      isOpen={isOpen}
      title="Save to Library"
      subtitle={useViewSummary()}
      initialText={EMPTY_TEXT}
      defaultTitle={defaultTitle}
      onSubmit={saveMoment}
      onClose={onClose}
    />
  );
}
