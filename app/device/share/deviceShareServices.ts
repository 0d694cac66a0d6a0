import type { ShareServices } from '../../src/services/interfaces/shareServices';

export function createDeviceShareServices(): ShareServices {
  return {};
}
