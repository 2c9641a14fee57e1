import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { formatCount } from '@/lib/format/format-count';
import { useReadings } from '@/store/selectors';

import { ListScreen } from '../navigation/list-screen';
import type { LoadedText } from '../navigation/text-loader';
import { AppText } from '../ui/app-text';
import { StatusMessage } from '../ui/status-message';
import { surfaces } from '../ui/surfaces';
import { EvidenceQuote } from './evidence-quote';

/** Every flagged line of a text, each under the title of its Reading. */
export function FlaggedList({ text, passage }: LoadedText) {
  const items = useReadings(text.id).flatMap((reading) =>
    reading.evidence.filter(({ found }) => !found).map((line) => ({ reading, line })),
  );

  return (
    <ListScreen
      overline={text.title}
      title="Lines not found"
      subtitle={`${formatCount(items.length, 'evidence line')} to choose again`}
      items={items}
      gap={space.md}
      emptyState={<StatusMessage icon="check" title="Every line is in the text" />}
      renderItem={({ reading, line }) => (
        <View style={[surfaces.card, styles.card]}>
          <AppText variant="titleCompact">{reading.title}</AppText>
          <EvidenceQuote reading={reading} line={line} passage={passage} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
