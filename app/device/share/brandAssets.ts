/** Loads the logo and the typeface. A bundled typeface gives a post the same layout on every phone. */
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { type SkData, Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import type { BrandAssets } from '../../src/services/interfaces/shareServices';

async function loadAssetData(assetModule: number): Promise<SkData> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return Skia.Data.fromURI(localUri ?? uri);
}

/**
 * `fallbackFonts` maps a family name to its font files, for characters that Inter lacks. A phone needs
 * none, because Skia falls back to the system's fonts there.
 */
export async function loadBrandAssets(fallbackFonts: Record<string, number[]> = {}): Promise<BrandAssets> {
  const fonts = { Inter: [Inter_500Medium, Inter_800ExtraBold], ...fallbackFonts };
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [family, assetModules] of Object.entries(fonts)) {
    for (const data of await Promise.all(assetModules.map(loadAssetData))) {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`Could not decode a font file of the family "${family}"`);
      fontProvider.registerFont(typeface, family);
    }
  }

  const logo = Skia.Image.MakeImageFromEncoded(
    await loadAssetData(require('../../assets/logo.png') as number),
  );
  if (!logo) throw new Error('Could not decode logo.png');
  return { logo, fontProvider, fontFamilies: Object.keys(fonts) };
}
