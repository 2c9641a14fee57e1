import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Analysis } from '@/lib/analysis/types';
import { isHardWrapped } from '@/lib/reflow/detect-wrapping';

import { openTextEditor } from '../navigation/routes';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

const LINE_PARAGRAPHS = 'This text has no blank lines, so each line counts as a paragraph.';
const WRAPPED_LINES = 'These lines look wrapped.';

/** Says when the body's line breaks affect its counts or its look. */
export function LayoutNotices({ textId, analysis }: { textId: string; analysis: Analysis }) {
  const { body, hasLineParagraphs } = analysis;

  if (isHardWrapped(body)) {
    const message = hasLineParagraphs ? LINE_PARAGRAPHS : WRAPPED_LINES;
    return (
      <Notice icon="align-left" message={message} style={styles.notice}>
        <Button
          isCompact
          variant="plain"
          label="Join lines"
          onPress={() => openTextEditor(textId)}
        />
      </Notice>
    );
  }
  return hasLineParagraphs ? <Notice message={LINE_PARAGRAPHS} style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.md },
});
