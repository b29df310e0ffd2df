import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { useFonts } from 'expo-font';
import { FONTS } from './theme';

/** True once the bundled fonts have loaded, or have failed and the system font applies. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.sans]: Inter_400Regular,
    [FONTS.sansMedium]: Inter_500Medium,
    [FONTS.sansSemiBold]: Inter_600SemiBold,
    [FONTS.serif]: Newsreader_400Regular,
    [FONTS.serifMedium]: Newsreader_500Medium,
  });
  return isLoaded || error !== null;
}
