import type { ShareServices } from '../../src/services/interfaces/shareServices';
import { loadBrandAssets } from './brandAssets';
import { webViewEncoder } from './webViewEncoder';

export function createDeviceShareServices(): ShareServices {
  return { loadBrandAssets, videoEncoder: webViewEncoder };
}
