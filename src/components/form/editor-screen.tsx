import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';
import type { EditorSession } from '@/hooks/use-editor-session';

import { DialogActions } from '../overlay/dialog-actions';
import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { EditorHeader } from './editor-header';
import { EditorFooter, KeyboardToolbarProvider } from './keyboard-toolbar';

interface EditorScreenProps {
  title: string;
  session: EditorSession;
  /** Shown in the keyboard toolbar. */
  status?: ReactNode;
  isDraftRestored: boolean;
  isSaveDisabled?: boolean;
  /** False when the content makes room for the keyboard itself. */
  avoidsKeyboard?: boolean;
  onSave: () => void;
}

/** The frame of both editors: header, notices, keyboard toolbar and the discard dialog. */
export function EditorScreen({
  title,
  session,
  status,
  isDraftRestored,
  isSaveDisabled,
  avoidsKeyboard = true,
  onSave,
  children,
}: PropsWithChildren<EditorScreenProps>) {
  const insets = useSafeAreaInsets();
  const [isDraftNoticeVisible, setIsDraftNoticeVisible] = useState(isDraftRestored);

  return (
    <KeyboardToolbarProvider status={status}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        // The keyboard covers the footer's bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Screen>
          <EditorHeader title={title}>
            <Button isCompact label="Save" disabled={isSaveDisabled} onPress={onSave} />
          </EditorHeader>
          {session.hasSaveFailed && (
            <Notice isError message={MESSAGE.saveFailed} style={styles.notice} />
          )}
          {isDraftNoticeVisible && !session.hasSaveFailed && (
            <Notice icon="rotate-ccw" message="Draft restored" style={styles.notice}>
              <IconButton icon="x" label="Dismiss" onPress={() => setIsDraftNoticeVisible(false)} />
            </Notice>
          )}
          {children}
          <EditorFooter />
        </Screen>
      </KeyboardAvoidingView>
      {session.isConfirmingDiscard && (
        <Overlay kind="dialog" title="Discard changes?" onClose={session.keepEditing}>
          <AppText tone="textMuted">What you entered here has not been saved.</AppText>
          <DialogActions
            cancelLabel="Keep editing"
            confirmLabel="Discard"
            onCancel={session.keepEditing}
            onConfirm={session.discardAndClose}
          />
        </Overlay>
      )}
    </KeyboardToolbarProvider>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { marginHorizontal: space.margin, marginTop: space.xs, marginBottom: space.sm },
});
