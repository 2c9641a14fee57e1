import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import Feather from '@expo/vector-icons/Feather';

import { fontFamily } from './theme';

export const FONT_ASSETS = {
  [fontFamily.serif]: Literata_400Regular,
  [fontFamily.serifItalic]: Literata_400Regular_Italic,
  [fontFamily.serifSemiBold]: Literata_600SemiBold,
  [fontFamily.sans]: Inter_400Regular,
  [fontFamily.sansSemiBold]: Inter_600SemiBold,
  ...Feather.font,
};
