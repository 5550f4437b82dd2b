import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { fontFamilies } from './typography';

/** Loads the bundled text and icon fonts. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: Figtree_400Regular,
    [fontFamilies.semiBold]: Figtree_600SemiBold,
    [fontFamilies.bold]: Figtree_700Bold,
    ...Ionicons.font,
  });
}
