import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';
import { useStore } from '@/store/store-provider';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface ReadingPositionOfferProps {
  textId: string;
  form: TextForm;
  savedBody: string;
  onAccept: (offset: number) => void;
}

/** A position before this offset is already on the editor's first screens. */
const MIN_OFFSET = 1_000;

/** Offers to move the caret to the reading position, which is valid until the body changes. */
export function ReadingPositionOffer({
  textId,
  form,
  savedBody,
  onAccept,
}: ReadingPositionOfferProps) {
  const store = useStore();
  const [offset, setOffset] = useState(() => store.getScrollPosition(textId));
  const isBodyUnchanged = useFormValue(form, ({ body }) => body === savedBody);

  function acceptOffer() {
    onAccept(offset);
    setOffset(0);
  }

  return offset >= MIN_OFFSET && isBodyUnchanged ? (
    <Notice icon="bookmark" message="Edit where you were reading" style={styles.notice}>
      <Button isCompact variant="plain" label="Go there" onPress={acceptOffer} />
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md },
});
