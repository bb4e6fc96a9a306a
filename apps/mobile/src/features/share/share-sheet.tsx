import { useQuery } from '@tanstack/react-query';
import { listCustomProducts } from '@tornado/model/radar-view';
import type { ShareKind } from '@tornado/model/share-api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useScreenFit } from '../../ui/use-screen-fit';
import { useViewSummary } from '../library/use-view-summary';
import { useViewerState } from '../viewer/viewer-context';
import { ProgressBar } from './progress-bar';
import { ShareFileButton } from './share-file-button';
import { SharePreview } from './share-preview';
import { ShareStatus } from './share-status';
import { useShareDraft, type ShareDraftOptions } from './use-share-draft';

const KIND_OPTIONS = [
  { value: 'link', label: 'Link' },
  { value: 'image', label: 'Image' },
  { value: 'video', label: 'Video' },
] as const;
const DURATION_OPTIONS = [4, 6, 10, 15, 20].map((value) => ({ value, label: `${value} s` }));
const DEFAULT_DURATION_SECONDS = 6;

/** Shares what the surrounding viewer shows. */
export function ShareSheet({ onClose, ...options }: ShareDraftOptions & { onClose: () => void }) {
  const { videoEncoder } = useServices();
  const isOnline = useIsOnline();
  const { isShort } = useScreenFit();
  const hasCustomProduct = useViewerState(({ view }) => listCustomProducts(view).length > 0);
  const draft = useShareDraft(options);
  const [kind, setKind] = useState<ShareKind>('link');
  const [durationSeconds, setDurationSeconds] = useState(DEFAULT_DURATION_SECONDS);
  const { data: canEncodeVideo } = useQuery({
    queryKey: ['can-encode-video'],
    queryFn: () => videoEncoder.isSupported(),
    staleTime: Infinity,
  });
  const image = draft.image.data;
  const video = kind === 'video' ? draft.video.data : undefined;

  const renderNextStep = () => {
    if (draft.image.isError) {
      const action = { label: 'Try again', onPress: () => draft.image.mutate() };
      return <Banner tone="error" message="The picture couldn’t be drawn." action={action} />;
    }
    if (draft.video.isPending)
      return <ProgressBar label="Making video" progress={draft.videoProgress} />;
    if (kind === 'video' && !video) {
      return (
        <Button
          label="Make video"
          disabled={!image}
          onPress={() => draft.video.mutate(durationSeconds)}
        />
      );
    }
    return (
      <Button
        label={`Share ${kind}`}
        disabled={!image || !isOnline}
        isBusy={draft.submission.isPending || draft.submission.isSuccess}
        onPress={() => image && draft.submission.mutate({ kind, image, video })}
      />
    );
  };

  return (
    <Sheet
      isOpen={options.isOpen}
      title="Share"
      subtitle={useViewSummary()}
      onClose={() => {
        draft.discardDraft();
        onClose();
      }}
    >
      <View style={[styles.content, isShort && styles.row]}>
        {!draft.image.isError && <SharePreview image={image?.previewUri} video={video} />}
        <View style={[styles.content, isShort && styles.fill]}>
          {draft.share ? (
            <ShareStatus share={draft.share} />
          ) : (
            <>
              <SegmentedControl
                label="Share as"
                options={KIND_OPTIONS.filter(({ value }) => value !== 'video' || canEncodeVideo)}
                value={kind}
                onChange={(newKind) => {
                  if (draft.video.isPending) draft.discardVideo();
                  setKind(newKind);
                }}
              />
              {kind === 'video' && (
                <SegmentedControl
                  label="Video length"
                  options={DURATION_OPTIONS}
                  value={durationSeconds}
                  onChange={(newDurationSeconds) => {
                    draft.discardVideo();
                    setDurationSeconds(newDurationSeconds);
                  }}
                />
              )}
              {!isOnline && <Banner tone="offline" message="Sharing needs a connection." />}
              {(draft.video.isError || draft.submission.isError) && (
                <Banner
                  tone="error"
                  message="That didn’t work. Check that your device has free storage, then try again."
                />
              )}
              {renderNextStep()}
            </>
          )}
          {draft.share?.status === 'done' && kind !== 'link' && image && (
            <ShareFileButton
              label={`Save or send the ${kind}`}
              getMedia={async () => ({ image: await image.exportPng(), video })}
            />
          )}
          <Text variant="detail" color="muted" style={styles.footnote}>
            Anyone with the link can see this. Your position, places and notes are left out.
            {hasCustomProduct && ' The custom product’s formula is included.'}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  footnote: { textAlign: 'center' },
});
