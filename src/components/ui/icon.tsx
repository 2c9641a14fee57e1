import Feather from '@expo/vector-icons/Feather';

import { color, iconSize, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: ColorName;
}

/** A decorative glyph; the control that holds it carries the label. */
export function Icon({ name, size = 'medium', tone = 'textMuted' }: IconProps) {
  return <Feather aria-hidden name={name} size={iconSize[size]} color={color[tone]} />;
}
