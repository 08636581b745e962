import { useFonts } from 'expo-font';
import italic from '../../assets/fonts/CormorantGaramond_500Medium_Italic.ttf';
import heading from '../../assets/fonts/CormorantGaramond_600SemiBold.ttf';
import body from '../../assets/fonts/Nunito_400Regular.ttf';
import bold from '../../assets/fonts/Nunito_700Bold.ttf';
import { fonts } from './tokens';

const FILES = { [fonts.heading]: heading, [fonts.italic]: italic, [fonts.body]: body, [fonts.bold]: bold };

/** True once the fonts have loaded, or have failed to: the journal opens either way. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
