/** Sends pushes through the HTTP API of gorush, which holds the APNs and FCM credentials. */
import { chunk, uniq } from 'lodash-es';
import { z } from 'zod';
import type { PushMessage, PushSender } from '../services';
import { readSettings, serverSettings } from '../settings';
import { PushDeliveryError } from './push';

/** The default of gorush's `core.max_notification`. */
const NOTIFICATIONS_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 60_000;
/** In code points. APNs and FCM reject a payload over 4,096 bytes. */
const MAX_BODY_LENGTH = 400;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** gorush relays only the text of an error. `BadDeviceToken` is absent, because a wrong APNs environment also causes it. */
const DEAD_TOKEN_PATTERN =
  /unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

const gorushSettings = z.object({
  GORUSH_URL: serverSettings.shape.PUBLIC_URL.optional(),
  APNS_TOPIC: z.string().default('app.runback'),
});

const pushReply = z.object({
  logs: z.array(z.object({ notif_id: z.string(), type: z.string(), error: z.string() })),
});

interface Failure {
  message: PushMessage;
  reason: string;
}

function toNotification({ platform, token, title, body, link }: PushMessage, apnsTopic: string): object {
  return {
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title,
    message: [...body].slice(0, MAX_BODY_LENGTH).join(''),
    // expo-notifications reads `content.data` from `body`. gorush serializes it to a string for FCM.
    data: { body: { link } },
    // On Android `topic` would broadcast to an FCM topic.
    ...(platform === 'ios' && { topic: apnsTopic, push_type: 'alert', sound: 'default' }),
  };
}

function isDeadToken({ reason }: Failure): boolean {
  return DEAD_TOKEN_PATTERN.test(reason);
}

export function createPushSender(environment: NodeJS.ProcessEnv): PushSender | undefined {
  const { GORUSH_URL, APNS_TOPIC } = readSettings(gorushSettings, environment);
  if (!GORUSH_URL) return undefined;

  /** Failures are matched by `notif_id`, because gorush masks the tokens in its reply by default. */
  async function postBatch(batch: PushMessage[]): Promise<Failure[]> {
    const notifications = batch.map((message, index) => ({
      notif_id: String(index),
      ...toNotification(message, APNS_TOPIC),
    }));
    const response = await fetch(`${GORUSH_URL}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (!response.ok)
      throw new Error(`gorush responded with ${response.status}: ${responseText.slice(0, 200)}`);

    const { logs } = pushReply.parse(JSON.parse(responseText));
    return batch.flatMap((message, index) => {
      const entry = logs.find(({ type, notif_id }) => type === 'failed-push' && notif_id === String(index));
      // A transport error quotes the APNs URL, which contains the token.
      return entry ? [{ message, reason: entry.error.replaceAll(`/${message.token}`, '/[token]') }] : [];
    });
  }

  return {
    async send(messages) {
      const failures: Failure[] = [];
      for (const batch of chunk(messages, NOTIFICATIONS_PER_REQUEST)) {
        try {
          failures.push(...(await postBatch(batch)));
        } catch (error) {
          failures.push(...batch.map((message) => ({ message, reason: String(error) })));
        }
      }

      const deadTokens = failures.filter(isDeadToken).map(({ message }) => message.token);
      const retryable = failures.filter((failure) => !isDeadToken(failure));
      if (retryable.length === 0) return { deadTokens };
      throw new PushDeliveryError(uniq(retryable.map(({ reason }) => reason)).join('; '), {
        failedMessages: retryable.map(({ message }) => message),
        deadTokens,
      });
    },
  };
}
