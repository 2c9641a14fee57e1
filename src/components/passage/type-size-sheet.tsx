import { StyleSheet, View } from 'react-native';

import { PASSAGE_FONT_SIZE } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';
import { color, corners, maxFontScale, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWriteAction } from '@/hooks/use-write-action';
import { useAppStateField } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';

const { min, max } = PASSAGE_FONT_SIZE;
const FONT_SIZES = Array.from({ length: max - min + 1 }, (_, index) => min + index);

export function TypeSizeSheet({ onClose }: { onClose: () => void }) {
  const store = useStore();
  const fontSize = useAppStateField('passageFontSize');
  const { runWrite, hasFailed } = useWriteAction();
  const label = `${fontSize} pt`;
  useAnnouncement(label);

  function setFontSize(passageFontSize: number) {
    void runWrite(() => store.updateAppState({ passageFontSize }));
  }

  return (
    <FontScaleLimit value={maxFontScale.title}>
      <Overlay
        kind="sheet"
        title="Type size"
        hasScrim={false}
        action={<Button isCompact variant="plain" label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <View style={styles.controls}>
          <Touchable
            aria-label="Smaller type"
            disabled={fontSize <= min}
            onPress={() => setFontSize(fontSize - 1)}
            style={[surfaces.field, styles.step]}
          >
            <AppText variant="proseSmall">A</AppText>
          </Touchable>
          <View style={styles.gauge}>
            <AppText variant="captionStrong">{label}</AppText>
            <View style={styles.ticks}>
              {FONT_SIZES.map((tickSize) => (
                <View
                  key={tickSize}
                  style={[styles.tick, tickSize <= fontSize && styles.filledTick]}
                />
              ))}
            </View>
          </View>
          <Touchable
            aria-label="Larger type"
            disabled={fontSize >= max}
            onPress={() => setFontSize(fontSize + 1)}
            style={[surfaces.field, styles.step]}
          >
            <AppText variant="proseLarge">A</AppText>
          </Touchable>
        </View>
        <ErrorMessage message={hasFailed ? MESSAGE.saveFailed : null} />
      </Overlay>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.lg },
  step: {
    minWidth: size.bar,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The padding offsets the label, which centers the ticks on the buttons.
  gauge: {
    flex: 1,
    paddingBottom: space.margin,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  ticks: { flexDirection: 'row', alignSelf: 'stretch', gap: space.xxs },
  tick: { ...corners.track, flex: 1, height: size.track, backgroundColor: color.borderStrong },
  filledTick: { backgroundColor: color.accent },
});
