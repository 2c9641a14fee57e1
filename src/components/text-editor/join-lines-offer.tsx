import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';
import { formatLimitMessage } from '@/lib/format/format-count';
import { isHardWrapped } from '@/lib/reflow/detect-wrapping';
import { joinLines } from '@/lib/reflow/join-lines';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { useToast } from '../ui/toast';

const DETECTION_DELAY_MS = 300;

/** Offers to join hard-wrapped lines, then to undo that until the body changes again. */
export function JoinLinesOffer({ form }: { form: TextForm }) {
  const showToast = useToast();
  const [isWrapped, setIsWrapped] = useState(() => isHardWrapped(form.getFields().body));
  const [lastJoin, setLastJoin] = useState<{ before: string; after: string } | null>(null);
  const canUndo = useFormValue(form, ({ body }) => body === lastJoin?.after);

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe(() => {
      clearTimeout(timerId);
      timerId = setTimeout(
        () => setIsWrapped(isHardWrapped(form.getFields().body)),
        DETECTION_DELAY_MS,
      );
    });
    return () => {
      unsubscribe();
      clearTimeout(timerId);
    };
  }, [form]);

  function applyJoin() {
    const before = form.getFields().body;
    const after = joinLines(before);
    // Joining adds a blank line between paragraphs that had none.
    if (after.length > MAX_LENGTH.body) {
      showToast({ isError: true, message: formatLimitMessage('Text', MAX_LENGTH.body) });
      return;
    }
    setLastJoin({ before, after });
    setIsWrapped(false);
    form.setFields({ body: after });
  }

  function undoJoin(before: string) {
    setLastJoin(null);
    setIsWrapped(true);
    form.setFields({ body: before });
  }

  if (lastJoin && canUndo) {
    return (
      <Notice icon="check" message="Lines joined" style={styles.notice}>
        <Button isCompact variant="plain" label="Undo" onPress={() => undoJoin(lastJoin.before)} />
      </Notice>
    );
  }
  return isWrapped ? (
    <Notice icon="align-left" message="Lines look wrapped" style={styles.notice}>
      <Button isCompact variant="plain" label="Join lines" onPress={applyJoin} />
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md },
});
