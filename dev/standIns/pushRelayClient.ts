/** Long-polls the dev server's push relay. */

const RETRY_DELAY_MS = 3000;

export interface RelayedPush {
  title: string;
  body: string;
  link: string;
}

export interface PushRelayClient {
  /** Starts polling if it is not running, and returns the device token. */
  startPolling: () => string;
  stopPolling: () => void;
}

export function createPushRelayClient(
  apiUrl: string,
  token: string,
  onPush: (push: RelayedPush) => void,
): PushRelayClient {
  let controller: AbortController | undefined;

  async function pollUntilAborted(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${apiUrl}/dev/pushes/${token}`, { signal });
        ((await response.json()) as RelayedPush[]).forEach(onPush);
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  return {
    startPolling() {
      if (!controller) {
        controller = new AbortController();
        void pollUntilAborted(controller.signal);
      }
      return token;
    },
    stopPolling() {
      controller?.abort();
      controller = undefined;
    },
  };
}
