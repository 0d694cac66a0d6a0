import { Skia, type SkImage } from '@shopify/react-native-skia';
import axios, { HttpStatusCode } from 'axios';
import type { BrandAssets } from '../interfaces/shareServices';

const COVER_TIMEOUT_MS = 15_000;

export interface SceneAssets extends BrandAssets {
  /** `null` draws the placeholder. */
  cover: SkImage | null;
}

/**
 * Resolves with `null` if the server has no such image. Any other failure rejects, so that a poor
 * connection never results in a post without its cover.
 */
export async function loadCover(url: string): Promise<SkImage | null> {
  try {
    const response = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: COVER_TIMEOUT_MS,
    });
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(response.data)));
  } catch (error) {
    if (axios.isAxiosError(error) && error.response?.status === HttpStatusCode.NotFound) return null;
    throw error;
  }
}
