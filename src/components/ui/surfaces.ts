import { StyleSheet } from 'react-native';

import { color, corners, shadow, size, space } from '@/constants/theme';

const hairline = { borderWidth: size.hairline, borderColor: color.border };

export const surfaces = StyleSheet.create({
  field: { ...corners.card, ...hairline, backgroundColor: color.surface },
  card: { ...corners.card, ...hairline, backgroundColor: color.surface, padding: space.lg },
  floating: {
    ...corners.card,
    ...hairline,
    borderColor: color.borderStrong,
    backgroundColor: color.surfaceRaised,
    boxShadow: shadow.floating,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: size.hairline, borderTopColor: color.border },
});
