/** The real server with stand-ins handed in. Dev, the samples, the tests and the benchmark all use it. */
import { createAppleIdClient } from '@runback/server/auth/appleIdClient';
import { createSmtpMailer } from '@runback/server/auth/smtpMailer';
import { createServer, type Server } from '@runback/server/createServer';
import type { Services } from '@runback/server/services';
import type { Settings } from '@runback/server/settings';
import getPort from 'get-port';
import { type AppleIssuer, createAppleIssuer } from './appleIssuer';
import type { MovableClock } from './clock';
import { localSettings } from './localSettings';
import { createLocalStore, type LocalStore } from './localStore';
import { type Mail, type Mailbox, openMailbox } from './mailbox';
import { createPushRelay, type PushRelay } from './pushRelay';

export interface LocalServerOptions {
  settings: Pick<Settings, 'DATABASE_URL' | 'MEDIA_DIR'> & Partial<Settings>;
  clock: MovableClock;
  /** Replaces stand-ins, or turns one off with `undefined`. */
  services?: Partial<Services>;
  onMail?: (mail: Mail) => void;
  /** Runs before the server listens, when routes can still be added. */
  prepare?: (server: LocalServer) => void | Promise<void>;
}

export interface LocalServer extends Server {
  url: string;
  settings: Settings;
  clock: MovableClock;
  mailbox: Mailbox;
  pushes: PushRelay;
  appleIssuer: AppleIssuer;
  store: LocalStore;
}

export async function startLocalServer({
  clock,
  services,
  onMail,
  prepare,
  ...options
}: LocalServerOptions): Promise<LocalServer> {
  const mailbox = await openMailbox(onMail);
  const pushes = createPushRelay();
  const settings = localSettings({ SMTP_URL: mailbox.url, PORT: await freePort(), ...options.settings });
  const appleIssuer = createAppleIssuer(settings.PUBLIC_URL, clock);
  const store = createLocalStore(clock);
  const server = await createServer(settings, {
    clock,
    mailer: createSmtpMailer(settings),
    pushSender: pushes,
    appleId: createAppleIdClient(appleIssuer.clientSettings),
    purchaseVerifiers: { appStore: store },
    ...services,
  });
  pushes.serveOn(server.app);
  store.registerRoutes(server.app, server.db);
  await appleIssuer.registerRoutes(server.app);

  const local: LocalServer = {
    ...server,
    url: settings.PUBLIC_URL,
    settings,
    clock,
    mailbox,
    pushes,
    appleIssuer,
    store,
    async close() {
      await server.close();
      await mailbox.close();
    },
  };
  await prepare?.(local);
  await server.app.listen({ host: settings.HOST, port: settings.PORT });
  return local;
}

/** Below the range that outgoing connections take their ports from, so none gets it before we listen. */
export function freePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: 10_000 + Math.floor(Math.random() * 20_000) });
}
