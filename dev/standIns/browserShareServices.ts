import type { ShareServices } from '@runback/app/src/services/interfaces/shareServices';

export function createBrowserShareServices(): ShareServices {
  return {};
}
