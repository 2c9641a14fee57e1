import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corners, size, space } from '@/constants/theme';
import type { Name } from '@/lib/analysis/types';
import { buildCharacterWeb } from '@/lib/charts/character-web';
import { formatNumber } from '@/lib/format/format-count';

import type { AnalyzedText } from '../insights/analysis-loader';
import { openOccurrences } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { Emblem } from '../ui/emblem';
import { GradientFill } from '../ui/gradient-fill';
import { SectionLabel } from '../ui/section-label';
import { StatusMessage } from '../ui/status-message';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';
import { VirtualList, type ListScrollProps } from '../ui/virtual-list';
import { WebChart } from './web-chart';

/** Character Web: the web of the most mentioned names, then every name with its bar. */
export function NameList({
  text,
  analysis,
  getInitialPosition,
  onPositionChange,
}: AnalyzedText & ListScrollProps) {
  const { names } = analysis;
  const web = useMemo(() => buildCharacterWeb(analysis), [analysis]);
  const openName = (name: Name) => openOccurrences(text.id, 'name', names.indexOf(name));

  if (names.length === 0) {
    return (
      <StatusMessage
        icon="users"
        title="No capitalized names found."
        description="A name is a capitalized word that appears inside a sentence."
      />
    );
  }
  return (
    <VirtualList
      data={names}
      keyExtractor={({ name }) => name}
      getInitialPosition={getInitialPosition}
      onPositionChange={onPositionChange}
      ListHeaderComponent={
        <>
          {web && <WebChart web={web} onNamePress={openName} />}
          <SectionLabel style={styles.heading}>Names by mentions</SectionLabel>
        </>
      }
      ListFooterComponent={
        web ? null : (
          <View style={[surfaces.card, styles.note]}>
            <Emblem icon="users" size="small" />
            <AppText variant="caption" tone="textMuted" style={styles.name}>
              A web is drawn here once three names each appear twice, and some share a paragraph.
            </AppText>
          </View>
        )
      }
      renderItem={({ item }) => (
        <Touchable
          aria-label={`${item.name} ×${formatNumber(item.count)}`}
          onPress={() => openName(item)}
          style={styles.row}
        >
          <View style={styles.labels}>
            <AppText variant="prose" numberOfLines={3} style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="captionStrong" tone="accent">
              ×{formatNumber(item.count)}
            </AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * item.count) / names[0]!.count}%` }]}>
              <GradientFill name="accent" />
            </View>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: space.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginTop: space.lg },
  row: { gap: space.xxs, paddingTop: space.xs, paddingBottom: space.md },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  name: { flex: 1 },
  track: { ...corners.track, height: size.track, backgroundColor: color.surfaceRaised },
  bar: { ...corners.track, minWidth: size.track, height: '100%', overflow: 'hidden' },
});
