import { useMutation } from '@tanstack/react-query';
import type { ShareKind } from '@tornado/model/share-api';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { RecyclingList } from '../../ui/recycling-list';
import { StateView } from '../../ui/state-view';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { ShareStatus } from './share-status';
import { useHasPendingDeletions, useShareQueue, useShares } from './use-shares';

const KIND_NAMES: Record<ShareKind, string> = { link: 'Link', image: 'Image', video: 'Video' };

/** Everything that this install has shared, with or without a saved moment. */
export function ShareList() {
  const styles = useStyles();
  const queue = useShareQueue();
  const { shares, isError, refetch } = useShares();
  const { formatDateTime } = useFormat();
  const [shareIdToDelete, setShareIdToDelete] = useState<string>();
  const deletion = useMutation({ mutationFn: (shareId: string) => queue.deleteShare(shareId) });

  if (isError) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <StateView state="error" title="Your shares didn’t load" action={action} />;
  }
  if (!shares) return <StateView state="loading" title="Loading your shares" />;
  if (shares.length === 0) {
    const message = 'Tap Share on any radar view to send a link, an image or a video.';
    return <StateView state="empty" icon={Share} title="Nothing shared yet" message={message} />;
  }
  return (
    <>
      {deletion.isError && <Banner tone="error" message="That couldn’t be deleted. Try again." />}
      <RecyclingList
        data={shares}
        keyExtractor={(share) => share.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: share }) => (
          <View testID="share-row" style={styles.card}>
            <ListRow
              title={share.title}
              subtitle={`${KIND_NAMES[share.kind]} · ${formatDateTime(share.createdAtMs)}`}
              trailing={
                <IconButton
                  icon={Trash}
                  label={`Delete share ${share.title}`}
                  onPress={() => setShareIdToDelete(share.id)}
                />
              }
            />
            <ShareStatus key={share.id} share={share} />
          </View>
        )}
      />
      <ConfirmDialog
        isOpen={shareIdToDelete !== undefined}
        title="Delete this share?"
        message="Its link will stop working for everyone. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          if (shareIdToDelete) deletion.mutate(shareIdToDelete);
          setShareIdToDelete(undefined);
        }}
        onCancel={() => setShareIdToDelete(undefined)}
      />
    </>
  );
}

export function PendingDeletionBanner() {
  const isOnline = useIsOnline();
  if (!useHasPendingDeletions()) return null;
  return isOnline ? (
    <Banner message="Removing deleted links from the server…" />
  ) : (
    <Banner tone="offline" message="Deleted links will stop working once you’re back online." />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
