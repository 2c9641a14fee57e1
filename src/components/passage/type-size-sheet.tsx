import { StyleSheet, View } from 'react-native';

import { PASSAGE_FONT_SIZE } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';
import { maxFontScale, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWriteAction } from '@/hooks/use-write-action';
import { useAppStateField } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { IconButton } from '../ui/icon-button';
import { surfaces } from '../ui/surfaces';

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
    <Overlay kind="sheet" title="Type size" hasScrim={false} onClose={onClose}>
      <FontScaleLimit value={maxFontScale.title}>
        <View style={styles.controls}>
          <View style={[surfaces.field, styles.stepper]}>
            <IconButton
              icon="minus"
              label="Smaller type"
              tone="textPrimary"
              disabled={fontSize <= PASSAGE_FONT_SIZE.min}
              onPress={() => setFontSize(fontSize - 1)}
              style={styles.step}
            />
            <AppText variant="button">{label}</AppText>
            <IconButton
              icon="plus"
              label="Larger type"
              tone="textPrimary"
              disabled={fontSize >= PASSAGE_FONT_SIZE.max}
              onPress={() => setFontSize(fontSize + 1)}
              style={styles.step}
            />
          </View>
          <Button label="Done" onPress={onClose} />
        </View>
      </FontScaleLimit>
      <ErrorMessage message={hasFailed ? MESSAGE.saveFailed : null} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  step: { minWidth: size.button, alignSelf: 'stretch' },
});
