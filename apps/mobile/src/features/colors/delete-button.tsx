import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';

interface DeleteButtonProps {
  label: string;
  /** The name of what is deleted. */
  name: string;
  message: string;
  onDelete: () => void;
}

/** Asks for confirmation before it calls `onDelete`. */
export function DeleteButton({ label, name, message, onDelete }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Trash}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Delete “${name}”?`}
        message={message}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
