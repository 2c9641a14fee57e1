import { StyleSheet, View } from 'react-native';

import { relativeWidth, space } from '@/constants/theme';

import { Button } from '../ui/button';

interface DialogActionsProps {
  cancelLabel?: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

/** The two buttons of a destructive dialog. They stack when the labels do not fit in one row. */
export function DialogActions({
  cancelLabel = 'Cancel',
  confirmLabel,
  isConfirmDisabled,
  onCancel,
  onConfirm,
}: DialogActionsProps) {
  return (
    <View style={styles.actions}>
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.button} />
      <Button
        variant="danger"
        label={confirmLabel}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  button: {
    flexGrow: 1,
    minWidth: relativeWidth.dialogButton,
    maxWidth: '100%',
    paddingHorizontal: space.md,
  },
});
