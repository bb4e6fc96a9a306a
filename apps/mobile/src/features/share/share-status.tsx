import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../services/api-client';
import { describeFailure } from '../../services/describe-failure';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ProgressBar } from './progress-bar';
import { ShareFileButton } from './share-file-button';
import type { ShareItem } from './share-queue';
import { useShareQueue } from './use-shares';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  'rate-limited': 'You’ve shared a lot in a short time. Try again later.',
  'share-limit': 'You’ve reached the limit for shares. Delete some under Shared in your Library.',
  'storage-full': 'Our server has no room for new shares. Try again later.',
  'too-large': 'This is too large to upload. Try a shorter video.',
  'share-deleted': 'This share was removed and can’t be uploaded again.',
};

function describeUploadError(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
  return message ?? `Upload failed. ${describeFailure(error)}`;
}

/** A share's link, or the state of its upload, with what the user can do next. */
export function ShareStatus({ share }: { share: ShareItem }) {
  return (
    <View style={styles.status}>
      {share.remoteUrl ? (
        <LinkActions url={share.remoteUrl} title={share.title} />
      ) : (
        <UploadStatus share={share} />
      )}
    </View>
  );
}

function LinkActions({ url, title }: { url: string; title: string }) {
  const { copyText, shareLink } = useServices().systemShare;
  const copying = useMutation({ mutationFn: () => copyText(url) });
  const sending = useMutation({ mutationFn: async () => shareLink?.(url, title) });
  return (
    <>
      <Text testID="share-url" variant="detail" color="muted" selectable>
        {url}
      </Text>
      {(copying.isError || sending.isError) && (
        <Banner tone="error" message="That didn’t work. Select the link above to copy it." />
      )}
      <View style={styles.buttons}>
        <Button
          {...BUTTON_PROPS}
          label={copying.isSuccess ? 'Copied' : 'Copy link'}
          icon={copying.isSuccess ? Check : Copy}
          onPress={() => copying.mutate()}
        />
        {shareLink && (
          <Button
            {...BUTTON_PROPS}
            label="Send link"
            icon={Share}
            onPress={() => sending.mutate()}
          />
        )}
      </View>
    </>
  );
}

function UploadStatus({ share }: { share: ShareItem }) {
  const queue = useShareQueue();
  const isOnline = useIsOnline();
  const hasFailed = share.status === 'failed';
  return (
    <>
      {hasFailed ? (
        <>
          <Banner tone="error" message={describeUploadError(share.error)} />
          <Button
            isCompact
            label="Retry"
            disabled={!isOnline}
            onPress={() => void queue.uploadShare(share)}
          />
        </>
      ) : (
        <ProgressBar
          label={share.isSlow ? 'Still uploading' : 'Uploading'}
          progress={share.progress ?? 0}
        />
      )}
      {(hasFailed || share.isSlow) && (
        <ShareFileButton label="Send the file instead" getMedia={() => queue.getFiles(share.id)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

const BUTTON_PROPS = { isCompact: true, variant: 'secondary', style: styles.button } as const;
