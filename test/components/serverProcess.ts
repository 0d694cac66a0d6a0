/** The server that all component tests share. It sends its address and sample sessions to the parent. */
import '../harness/environment';
import { FEATURED_LISTENERS } from '@runback/dev/samples/listeners';
import { listenerOn } from '@runback/dev/server/apiClient';
import { createSampleTemplate, createSampleWorld } from '../harness/samples';

const dropTemplate = await createSampleTemplate();
const world = await createSampleWorld();

const sessions = {};
for (const { handle } of FEATURED_LISTENERS) {
  const { id, token } = await listenerOn(world, handle);
  sessions[handle] = { token, userId: id };
}

process.on('disconnect', async () => {
  await world.close();
  await dropTemplate();
});
process.send({ apiUrl: world.url, sessions });
