import type { SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { VideoEncoder } from './videoEncoder';

/** The bundled files that every shared video and image is drawn with. */
export interface BrandAssets {
  logo: SkImage;
  fontProvider: SkTypefaceFontProvider;
  /** The families in `fontProvider`, in fallback order. */
  fontFamilies: string[];
}

export interface ShareServices {
  loadBrandAssets: () => Promise<BrandAssets>;
  videoEncoder: VideoEncoder;
}
