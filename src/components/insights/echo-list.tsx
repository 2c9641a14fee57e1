import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE } from '@/constants/messages';
import { relativeWidth, size, space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { getEchoSpans } from '@/lib/analysis/occurrences';
import { formatCount, formatNumber } from '@/lib/format/format-count';

import { DispersionPlot } from '../charts/dispersion-plot';
import { ListScreen } from '../navigation/list-screen';
import { openOccurrences } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { StatusMessage } from '../ui/status-message';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';
import type { AnalyzedText } from './analysis-loader';

export function EchoList({ text, analysis }: AnalyzedText) {
  const [isFiltered, setIsFiltered] = useState(false);
  const { isVeryNarrow } = useCompactLayout();
  const allItems = analysis.echoes.map((echo, index) => ({ echo, index }));
  const contentItems = allItems.filter(({ echo }) => !echo.isFunctionWord);
  const functionWords = formatCount(allItems.length - contentItems.length, 'function word');

  return (
    <ListScreen
      overline={text.title}
      title="Echoes"
      subtitle={`${formatCount(allItems.length, 'word')}, and where each falls`}
      items={isFiltered ? contentItems : allItems}
      header={
        contentItems.length < allItems.length && (
          <Chip
            role="switch"
            aria-checked={isFiltered}
            isActive={isFiltered}
            icon={isFiltered ? 'check' : 'filter'}
            label={isFiltered ? `${functionWords} hidden` : `Hide ${functionWords}`}
            onPress={() => setIsFiltered(!isFiltered)}
            style={styles.filter}
          />
        )
      }
      emptyState={
        isFiltered ? (
          <StatusMessage icon="filter" title="Every echo here is a function word" />
        ) : (
          <StatusMessage
            icon="bar-chart-2"
            title={MESSAGE.noneFound}
            description="No word of five or more letters is used three or more times."
          />
        )
      }
      renderItem={({ echo, index }) => (
        <Touchable
          aria-label={`${echo.word} ×${formatNumber(echo.count)}`}
          onPress={() => openOccurrences(text.id, 'echo', index)}
          style={[surfaces.divided, isVeryNarrow ? styles.stackedRow : styles.row]}
        >
          <AppText variant="prose" numberOfLines={3} style={!isVeryNarrow && styles.word}>
            {echo.word}{' '}
            <AppText variant="captionStrong" tone="echo">
              ×{formatNumber(echo.count)}
            </AppText>
          </AppText>
          <View style={!isVeryNarrow && styles.plot}>
            <DispersionPlot
              spans={getEchoSpans(analysis, echo)}
              textLength={analysis.body.length}
            />
          </View>
          {!isVeryNarrow && <Icon name="chevron-right" />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'flex-start', marginBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.button },
  stackedRow: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.lg },
  word: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  plot: { width: relativeWidth.echoPlot },
});
