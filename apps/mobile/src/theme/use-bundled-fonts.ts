import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
};

/** A failure also ends loading: text then uses the system font. */
export function useBundledFonts(): { isLoading: boolean } {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return { isLoading: !isLoaded && !error };
}
