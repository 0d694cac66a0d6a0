/** The server that all component tests share. It sends its address and sample sessions to the parent. */
import '../harness/environment';
import { FEATURED_LISTENERS } from '@runback/dev/samples/listeners';
import { listenerOn } from '@runback/dev/server/apiClient';
import { findOrCreateUser } from '@runback/server/account/users';
import { openSession } from '@runback/server/auth/sessions';
import { createSampleTemplate, createSampleWorld } from '../harness/samples';

const dropTemplate = await createSampleTemplate();
const world = await createSampleWorld();

const sessions = {};
for (const { handle } of FEATURED_LISTENERS) {
  const { id, token } = await listenerOn(world, handle);
  sessions[handle] = { token, userId: id };
}

// One account per platform has not been through onboarding.
for (const name of ['new_ios', 'new_android']) {
  const userId = await findOrCreateUser(world.db, `${name}@runback.test`, world.clock.now());
  sessions[name] = { token: await openSession(world.db, userId, world.clock.now()), userId };
}

process.on('disconnect', async () => {
  await world.close();
  await dropTemplate();
});
process.send({ apiUrl: world.url, sessions });
