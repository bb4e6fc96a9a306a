import type { MomentText } from '@tornado/model/saved-moment';
import { encodeMomentBundle } from '@tornado/model/saved-moment-bundle';

import { requestPersistentStorage } from '../../services/persistent-storage';
import { useServices } from '../../services/services';
import { useViewExporter } from '../share/export/use-view-exporter';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerState } from '../viewer/viewer-context';
import { MomentFormSheet } from './moment-form-sheet';
import { getDefaultTitle } from './moment-text';
import { useCollectBundle } from './use-collect-bundle';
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
  const collectBundle = useCollectBundle(layers);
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
    const bundle = await collectBundle();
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
