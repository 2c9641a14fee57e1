import * as Haptics from 'expo-haptics';
import type { PropsWithChildren } from 'react';

import { MESSAGE } from '@/constants/messages';
import { useWriteAction } from '@/hooks/use-write-action';

import { AppText } from '../ui/app-text';
import { ErrorMessage } from '../ui/error-message';
import { DialogActions } from './dialog-actions';

interface DeletePromptProps {
  /** Names what will be deleted. */
  message: string;
  confirmLabel?: string;
  isConfirmDisabled?: boolean;
  /** Deletes, then closes the dialog. If it rejects, the prompt stays and shows the failure. */
  onDelete: () => Promise<void>;
  onCancel: () => void;
}

/** The content of a delete dialog, for an Overlay. */
export function DeletePrompt({
  message,
  confirmLabel = 'Delete',
  isConfirmDisabled,
  onDelete,
  onCancel,
  children,
}: PropsWithChildren<DeletePromptProps>) {
  const { runWrite, hasFailed } = useWriteAction();

  async function confirmDelete() {
    await onDelete();
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }

  return (
    <>
      <AppText tone="textMuted">{message}</AppText>
      {children}
      <ErrorMessage
        message={hasFailed ? MESSAGE.saveFailed : null}
        detail="The delete did not finish. Try again."
      />
      <DialogActions
        confirmLabel={confirmLabel}
        isConfirmDisabled={isConfirmDisabled}
        onCancel={onCancel}
        onConfirm={() => runWrite(confirmDelete)}
      />
    </>
  );
}
