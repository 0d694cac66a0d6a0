import type { Device } from '@runback/core/api/activity';

/** With `denied`, only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushEvent {
  /** The path of the screen that the notification opens. */
  link: string;
  wasTapped: boolean;
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Requests the permission if needed. Resolves with `null` when it is refused. */
  register: () => Promise<Device | null>;
  unregister: () => Promise<void>;
  /** Returns the unsubscribe function. */
  onReceive: (handler: (event: PushEvent) => void) => () => void;
}
