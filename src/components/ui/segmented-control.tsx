import { StyleSheet, View } from 'react-native';

import { color, corners, maxFontScale, space } from '@/constants/theme';

import { AppText } from './app-text';
import { surfaces } from './surfaces';
import { TAB_LIST_PROPS } from './tab-list-props';
import { Touchable } from './touchable';

interface SegmentedControlProps<Option extends string> {
  options: readonly Option[];
  selected: Option;
  onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  options,
  selected,
  onSelect,
}: SegmentedControlProps<Option>) {
  return (
    <View {...TAB_LIST_PROPS} style={[surfaces.field, styles.control]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === selected}
          onPress={() => onSelect(option)}
          style={styles.segment}
        >
          {option === selected && <View style={styles.indicator} />}
          <AppText
            variant="captionStrong"
            tone={option === selected ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {option}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: space.xs },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  indicator: {
    ...StyleSheet.absoluteFill,
    ...corners.chip,
    marginVertical: space.xs,
    backgroundColor: color.surfaceSelected,
  },
});
