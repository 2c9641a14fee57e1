import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { color, size, space } from '@/constants/theme';

import { DeletePrompt } from '../overlay/delete-prompt';
import { Overlay } from '../overlay/overlay';
import { Input } from '../ui/input';
import { surfaces } from '../ui/surfaces';

interface ClearDialogProps {
  title: string;
  confirmLabel: string;
  /** What `onClear` removes, with counts. */
  contents: string;
  onClear: () => Promise<void>;
  onClose: () => void;
}

const CONFIRMATION_WORD = 'DELETE';

export function ClearDialog({ title, confirmLabel, contents, onClear, onClose }: ClearDialogProps) {
  const [confirmation, setConfirmation] = useState('');

  return (
    <Overlay kind="dialog" title={title} onClose={onClose}>
      <DeletePrompt
        message={`This deletes ${contents} for good. Type ${CONFIRMATION_WORD} to confirm.`}
        confirmLabel={confirmLabel}
        isConfirmDisabled={confirmation.trim() !== CONFIRMATION_WORD}
        onDelete={onClear}
        onCancel={onClose}
      >
        <Input
          autoFocus
          aria-label={`Type ${CONFIRMATION_WORD} to confirm`}
          placeholder={`Type ${CONFIRMATION_WORD}`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={confirmation}
          onChangeText={setConfirmation}
          style={[surfaces.field, styles.input]}
        />
      </DeletePrompt>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.control, paddingHorizontal: space.lg, borderColor: color.accent },
});
