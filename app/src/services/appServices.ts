/** The platform services that an entry point passes to `createApp`. */
import type { AppleAuth } from './interfaces/appleAuth';
import type { Billing } from './interfaces/billing';
import type { FilePicker } from './interfaces/filePicker';
import type { PartyServices } from './interfaces/partyChannel';
import type { Push } from './interfaces/push';
import type { SessionStore } from './interfaces/sessionStore';
import type { ShareServices } from './interfaces/shareServices';
import type { Sharing } from './interfaces/sharing';

export interface AppServices extends PartyServices, ShareServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  sessionStore: SessionStore;
  appleAuth: AppleAuth;
  billing: Billing;
  push: Push;
  sharing: Sharing;
  filePicker: FilePicker;
}
