/** Push in the browser: a banner per message. Set `localStorage.pushPermission = 'denied'` to simulate a refusal. */
import type { Push, PushEvent, PushPermission } from '@runback/app/src/services/interfaces/push';
import { showBanner } from './browserBanner';
import { createPushRelayClient } from './pushRelayClient';

const PERMISSION_KEY = 'pushPermission';

function readPermission(): PushPermission {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PushPermission;
}

export function createBrowserPush(apiUrl: string): Push {
  const handlers = new Set<(event: PushEvent) => void>();

  function emitEvent(event: PushEvent): void {
    handlers.forEach((handler) => handler(event));
  }

  const relay = createPushRelayClient(apiUrl, crypto.randomUUID(), ({ body, link }) => {
    emitEvent({ link, wasTapped: false });
    showBanner(body, () => emitEvent({ link, wasTapped: true }));
  });

  return {
    getPermission: () => Promise.resolve(readPermission()),
    register() {
      if (readPermission() === 'denied') return Promise.resolve(null);
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return Promise.resolve({ platform: 'android', token: relay.startPolling() });
    },
    unregister: () => Promise.resolve(relay.stopPolling()),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
