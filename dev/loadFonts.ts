import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

import { FONT_FAMILY } from '@/constants/theme';

// Release builds embed these faces through expo-font's config plugin.
const FACES_BY_WEIGHT = {
  400: SpaceGrotesk_400Regular,
  500: SpaceGrotesk_500Medium,
  600: SpaceGrotesk_600SemiBold,
  700: SpaceGrotesk_700Bold,
};

export async function loadBrowserFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FACES_BY_WEIGHT).map(async ([weight, face]) => {
      const source = `url("${Asset.fromModule(face).uri}")`;
      document.fonts.add(await new FontFace(FONT_FAMILY, source, { weight }).load());
    }),
  );
}

/**
 * iOS groups the loaded faces by the family name in their files. Android takes one face per
 * name at run time, so Expo Go draws bold text there in the system font.
 */
export async function loadExpoGoFonts(): Promise<void> {
  const { 400: regularFace, ...otherFaces } = FACES_BY_WEIGHT;
  await loadAsync({ [FONT_FAMILY]: regularFace, ...otherFaces });
}
