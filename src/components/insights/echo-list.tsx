import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE } from '@/constants/messages';
import { relativeWidth, size, space } from '@/constants/theme';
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
  const allItems = analysis.echoes.map((echo, index) => ({ echo, index }));
  const contentItems = allItems.filter(({ echo }) => !echo.isFunctionWord);
  const functionWords = formatCount(allItems.length - contentItems.length, 'function word');

  return (
    <ListScreen
      overline={text.title}
      title="Echoes"
      subtitle={`${formatCount(allItems.length, 'word')}, and where each falls in the text`}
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
        <StatusMessage
          icon="bar-chart-2"
          title={isFiltered ? 'Every echo here is a function word' : MESSAGE.noneFound}
        />
      }
      renderItem={({ echo, index }) => (
        <Touchable
          aria-label={`${echo.word} ×${formatNumber(echo.count)}`}
          onPress={() => openOccurrences(text.id, 'echo', index)}
          style={[surfaces.divided, styles.row]}
        >
          <AppText variant="prose" numberOfLines={3} style={styles.word}>
            {echo.word}{' '}
            <AppText variant="captionStrong" tone="echo">
              ×{formatNumber(echo.count)}
            </AppText>
          </AppText>
          <View style={styles.plot}>
            <DispersionPlot
              spans={getEchoSpans(analysis, echo)}
              textLength={analysis.body.length}
            />
          </View>
          <Icon name="chevron-right" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'flex-start', marginBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.button },
  word: { flex: 1 },
  plot: { width: relativeWidth.echoPlot },
});
