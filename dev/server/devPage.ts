/** The dev page: the mailbox, the sample accounts, the local store and the clock. */
import formBody from '@fastify/formbody';
import { DAY_MS, SEASON_MS, WEEK_MS } from '@runback/core/calendar';
import { escape } from 'lodash-es';
import { z } from 'zod';
import { addressOf, FEATURED_LISTENERS } from '../samples/listeners';
import type { LocalServer } from './localServer';
import { type LocalSubscription, localSubscriptionState } from './localStore';

const STEPS = { day: DAY_MS, week: WEEK_MS, season: SEASON_MS };
const clockMove = z.object({ step: z.enum(['day', 'week', 'season']) });
const subscriptionChange = z.object({ customerId: z.string(), state: localSubscriptionState });

function table(rows: string[][]): string {
  return `<table>${rows.map((cells) => `<tr>${cells.map((cell) => `<td>${escape(cell)}`).join('')}`).join('')}</table>`;
}

function renderSubscription([customerId, { planId, state, expiresAt }]: [string, LocalSubscription]): string {
  return `<form method="post" action="/dev/subscription">
<p>${planId}, ${state}, period ends ${expiresAt.toUTCString()}</p>
<input type="hidden" name="customerId" value="${escape(customerId)}">
<button name="state" value="active">Activate</button>
<button name="state" value="cancelled">Cancel renewal</button>
<button name="state" value="lapsed">Lapse now</button>
</form>`;
}

function page({ clock, mailbox, store }: LocalServer): string {
  const mails = mailbox.mails.slice(0, 10).map(({ to, subject }) => [to, subject]);
  return `<!doctype html>
<html lang="en">
<title>Runback dev</title>
<meta http-equiv="refresh" content="5">
<style>
  body { max-width: 46rem; margin: 3rem auto; background: #08090e; color: #f3f4f8; font: 15px/1.6 system-ui; }
  h2 { margin-top: 2.5rem; color: #c9f53a; font-size: 13px; text-transform: uppercase; }
  td { padding: 4px 24px 4px 0; }
  button { margin-right: 8px; padding: 12px 16px; border: 0; border-radius: 12px; background: #252a3e; color: inherit; }
</style>
<h1>Runback dev</h1>
<h2>Mailbox</h2>
${mails.length > 0 ? table(mails) : '<p>Empty. Ask for a code in the app, with any address.'}
<h2>Sample accounts</h2>
${table(FEATURED_LISTENERS.map(({ handle, about }) => [addressOf(handle), about]))}
<p>Every other sample listener is their handle at the same domain.
<h2>Subscriptions</h2>
${[...store.subscriptionsByCustomerId].map(renderSubscription).join('') || '<p>None. Buy Pro in the app; it costs nothing here.'}
<h2>Clock</h2>
<p>${clock.now().toUTCString()}
<form method="post" action="/dev/clock">
${Object.keys(STEPS)
  .map((step) => `<button name="step" value="${step}">On by a ${step}</button>`)
  .join('')}
</form>
</html>`;
}

export async function serveDevPage(server: LocalServer): Promise<void> {
  await server.app.register(async (app) => {
    await app.register(formBody);
    app.get('/dev', { schema: { hide: true } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(page(server)),
    );
    app.post<{ Body: z.infer<typeof clockMove> }>(
      '/dev/clock',
      { schema: { hide: true, body: clockMove } },
      async ({ body }, reply) => {
        server.clock.advance(STEPS[body.step]);
        await server.jobs.runDue();
        return reply.redirect('/dev', 303);
      },
    );
    app.post<{ Body: z.infer<typeof subscriptionChange> }>(
      '/dev/subscription',
      { schema: { hide: true, body: subscriptionChange } },
      async ({ body }, reply) => {
        await server.store.setState(server.db, body.customerId, body.state);
        return reply.redirect('/dev', 303);
      },
    );
  });
}
