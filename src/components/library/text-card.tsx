import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { formatCount } from '@/lib/format/format-count';
import type { TextSummary } from '@/lib/records';
import { findQuerySpans } from '@/lib/search/search-texts';
import { useHasUnreadableReadings, useReadings } from '@/store/selectors';

import { AppText } from '../ui/app-text';
import { HighlightedText } from '../ui/highlighted-text';
import { IconCaption } from '../ui/icon-caption';
import { surfaces } from '../ui/surfaces';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface TextCardProps extends TouchableProps {
  text: TextSummary;
  /** Its matches are highlighted in the title and the author. */
  query: string;
}

export function TextCard({ text, query, ...rest }: TextCardProps) {
  const { id, title, author, excerpt, wordCount } = text;
  const readingCount = useReadings(id).length;
  const isUnreadable = useHasUnreadableReadings(id);
  const wordsLabel = formatCount(wordCount, 'word');
  const readingsLabel = isUnreadable ? 'Readings unreadable' : formatCount(readingCount, 'Reading');

  return (
    <Touchable
      aria-label={[title, author, wordsLabel, readingsLabel].filter(Boolean).join(', ')}
      style={[surfaces.card, styles.card]}
      {...rest}
    >
      <HighlightedText
        variant="titleSmall"
        numberOfLines={3}
        text={title}
        spans={findQuerySpans(title, query)}
      />
      {author !== '' && (
        <HighlightedText
          tone="textMuted"
          numberOfLines={2}
          text={author}
          spans={findQuerySpans(author, query)}
        />
      )}
      <AppText variant="quoteSmall" tone="textPreview" numberOfLines={2} style={styles.excerpt}>
        {excerpt}
      </AppText>
      <View style={styles.counts}>
        <AppText variant="caption" tone="textMuted">
          {wordsLabel}
        </AppText>
        {isUnreadable ? (
          <IconCaption icon="alert-circle" tone="danger" text={readingsLabel} />
        ) : (
          <IconCaption
            icon="feather"
            tone={readingCount > 0 ? 'accent' : 'textMuted'}
            text={readingsLabel}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs },
  excerpt: { marginVertical: space.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
