import { useMutation } from '@tanstack/react-query';
import type { MomentText, SavedMoment } from '@tornado/model/saved-moment';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useShareQueue } from '../share/use-shares';
import { MomentFormSheet } from './moment-form-sheet';
import { describeView, getDefaultTitle } from './moment-text';
import { useMomentStore, useRefreshLibrary } from './use-moments';

interface EditMomentSheetProps {
  moment: SavedMoment;
  isOpen: boolean;
  onClose: () => void;
}

export function EditMomentSheet({ moment, isOpen, onClose }: EditMomentSheetProps) {
  const store = useMomentStore();
  const shareQueue = useShareQueue();
  const refreshLibrary = useRefreshLibrary();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => store.deleteMoment(moment.id),
    onSuccess: () => {
      onClose();
      void shareQueue.sendDeletions();
      return refreshLibrary();
    },
  });

  async function updateText(text: MomentText) {
    await store.updateText(moment.id, text);
    await refreshLibrary();
  }

  return (
    <>
      <MomentFormSheet
        isOpen={isOpen}
        title="Edit moment"
        subtitle={describeView(moment.view)}
        initialText={moment}
        defaultTitle={getDefaultTitle(moment.view)}
        onSubmit={updateText}
        onClose={onClose}
      >
        {deletion.isError && <Banner tone="error" message="This couldn’t be deleted. Try again." />}
        <Button
          isCompact
          label="Delete moment"
          icon={Trash}
          variant="secondary"
          isBusy={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </MomentFormSheet>
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Delete “${moment.title}”?`}
        message="Any links you shared of it will stop working too. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          deletion.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
