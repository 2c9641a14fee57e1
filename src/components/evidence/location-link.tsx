import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface LocationLinkProps extends TouchableProps {
  quote: string;
  location: string;
  variant?: 'quote' | 'quoteSmall';
  numberOfLines?: number;
}

/** A quote over its location, as one control that shows it in the passage. */
export function LocationLink({
  quote,
  location,
  variant = 'quote',
  numberOfLines,
  ...rest
}: LocationLinkProps) {
  return (
    <Touchable aria-label={`${quote}, ${location}, Show in passage`} {...rest}>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {quote}
      </AppText>
      <View style={styles.location}>
        <AppText variant="caption" tone="textMuted" style={styles.label}>
          {location}
        </AppText>
        <Icon name="corner-up-right" size="small" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxs,
  },
  label: { flexShrink: 1 },
});
