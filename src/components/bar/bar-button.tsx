import { StyleSheet } from 'react-native';

import { space, type ColorName } from '@/constants/theme';

import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Touchable, type TouchableProps } from '../ui/touchable';

export interface BarButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** The visible name, if it differs from `label`; null shows the icon alone. */
  caption?: string | null;
  /** Colors the icon and the caption alike. */
  tone?: ColorName;
}

export function BarButton({ icon, label, caption = label, tone, ...rest }: BarButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} size={caption === null ? 'large' : 'medium'} tone={tone ?? 'textPrimary'} />
      {caption !== null && (
        <AppText variant="label" tone={tone ?? 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
