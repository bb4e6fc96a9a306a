import { Modal, ScrollView, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useDismissKey } from './use-dismiss-key';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  // Takes precedence over a sheet beneath the dialog.
  useDismissKey(isOpen, onCancel);
  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.scrollContent}>
        <View style={styles.dialog} onAccessibilityEscape={onCancel}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="muted" style={styles.message}>
            {message}
          </Text>
          <Button
            isCompact
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button isCompact label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: SPACING.md },
}));
