import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FormState } from '@/lib/form/form-state';
import type { Draft } from '@/lib/records';
import { useStore } from '@/store/store-provider';

import { useDelayedWrite } from './use-delayed-write';
import { useFormValue } from './use-form-value';

interface EditorSessionOptions<Fields> {
  form: FormState<Fields>;
  isChanged: (fields: Fields) => boolean;
  createDraft: (fields: Fields) => Draft;
}

export type EditorSession = ReturnType<typeof useEditorSession>;

/** The life cycle that both editors share: drafts, one save, and the discard confirmation. */
export function useEditorSession<Fields>({
  form,
  isChanged,
  createDraft,
}: EditorSessionOptions<Fields>) {
  const store = useStore();
  const navigation = useNavigation();
  const phaseRef = useRef<'editing' | 'saving' | 'closed'>('editing');
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function writeDraft() {
    if (phaseRef.current === 'editing') {
      const fields = form.getFields();
      const draft = createDraft(fields);
      void (isChanged(fields) ? store.saveDraft(draft) : store.discardDraft(draft.id));
    }
  }

  const scheduleDraftWrite = useDelayedWrite(writeDraft);
  useEffect(() => form.subscribe(scheduleDraftWrite), [form, scheduleDraftWrite]);

  usePreventRemove(useFormValue(form, isChanged), ({ data }) => {
    if (phaseRef.current === 'closed') {
      navigation.dispatch(data.action);
    } else if (phaseRef.current === 'editing') {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  /** Runs `write` at most once at a time, then `close`. A failure keeps the editor open. */
  async function saveAndClose(write: () => Promise<void>, close: () => void) {
    if (phaseRef.current !== 'editing') {
      return;
    }
    phaseRef.current = 'saving';
    setHasSaveFailed(false);
    Keyboard.dismiss();
    try {
      await write();
    } catch {
      phaseRef.current = 'editing';
      setHasSaveFailed(true);
      writeDraft();
      return;
    }
    phaseRef.current = 'closed';
    close();
  }

  function discardAndClose() {
    if (blockedAction) {
      phaseRef.current = 'closed';
      void store.discardDraft(createDraft(form.getFields()).id);
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return {
    hasSaveFailed,
    isConfirmingDiscard: blockedAction !== null,
    saveAndClose,
    discardAndClose,
    keepEditing: () => setBlockedAction(null),
  };
}
