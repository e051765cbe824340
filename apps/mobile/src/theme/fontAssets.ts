import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.serif]: SourceSerif4_400Regular,
  [fontFamilies.serifSemiBold]: SourceSerif4_600SemiBold,
  [fontFamilies.serifBold]: SourceSerif4_700Bold,
  [fontFamilies.mono]: JetBrainsMono_600SemiBold,
};
