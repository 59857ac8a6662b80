import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { NotoSerifDevanagari_400Regular } from '@expo-google-fonts/noto-serif-devanagari/400Regular';
import { NotoSerifDevanagari_600SemiBold } from '@expo-google-fonts/noto-serif-devanagari/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

// Each weight has its own import path; the package roots would bundle all of them.
export const fontAssets = {
  Mukta_400Regular,
  Mukta_600SemiBold,
  NotoSerifDevanagari_400Regular,
  NotoSerifDevanagari_600SemiBold,
  ...MaterialCommunityIcons.font,
};
