import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScale, size, space } from '@/constants/theme';
import { formatParagraphNumber } from '@/lib/format/format-location';
import type { PassageRow } from '@/lib/passage/build-passage';

import { AppText } from '../ui/app-text';

interface LineMarginProps {
  row: PassageRow;
  lineHeight: number;
  isParagraphCited: boolean;
}

const LINE_NUMBER_INTERVAL = 5;

/** The paragraph number before a row; its width holds four digits. */
export function ParagraphMargin({ row, lineHeight, isParagraphCited }: LineMarginProps) {
  const label = formatParagraphNumber(row.paragraphIndex);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.paragraphMargin, { minHeight: lineHeight * fontScale }]}>
      {row.isParagraphStart && (
        <AppText
          accessibilityLabel={isParagraphCited ? `${label}, quoted` : label}
          variant="label"
          tone={isParagraphCited ? 'accent' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {row.paragraphIndex + 1}
        </AppText>
      )}
    </View>
  );
}

/** The number after every fifth line of verse, where editions print it. */
export function VerseMargin({ row, lineHeight }: Omit<LineMarginProps, 'isParagraphCited'>) {
  const { fontScale } = useWindowDimensions();
  if (row.lineNumber === null) {
    return null;
  }
  return (
    <View style={[styles.verseMargin, { minHeight: lineHeight * fontScale }]}>
      {row.lineNumber % LINE_NUMBER_INTERVAL === 0 && (
        <AppText
          accessibilityLabel={`Line ${row.lineNumber}`}
          variant="lineNumber"
          tone="textMuted"
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {row.lineNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphMargin: {
    width: size.gutter,
    marginRight: space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  verseMargin: {
    minWidth: space.margin,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
