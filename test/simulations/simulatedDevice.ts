/** A phone that runs the app's own draft service on real SQLite, behind a network that the test controls. */
import { randomUUID } from 'node:crypto';
import { createDraftService } from '@runback/app/src/services/drafts/draftService';
import { getDraftBase, resolveTracks } from '@runback/app/src/services/drafts/localDraft';
import { createLocalDatabase } from '@runback/app/src/services/storage/localDatabase';
import { getAlbum } from '@runback/core/api/catalogue';
import { openMemoryDatabase } from '../harness/memorySqlite';

class SimulatedNetworkError extends Error {}

export async function createDevice(world, user, album, { clockOffsetMs = 0 } = {}) {
  const database = await createLocalDatabase(await openMemoryDatabase());
  /** Requests that timed out on the device and can still reach the server. */
  const delayedRequests = [];
  let nextFault;
  let drafts;
  let base;

  async function callApi(route, input) {
    const fault = nextFault;
    nextFault = undefined;
    if (fault === 'delayRequest') delayedRequests.push(() => user.call(route, input));
    if (fault === 'dropResponse' || fault === 'repeatRequest') await user.call(route, input);
    if (fault && fault !== 'repeatRequest') throw new SimulatedNetworkError(fault);
    return user.call(route, input);
  }

  async function restartApp() {
    const getTime = () => world.clock.now().getTime() + clockOffsetMs;
    drafts = await createDraftService({
      userId: user.id,
      database,
      callApi,
      writerId: randomUUID(),
      getTime,
    });
  }

  async function reloadAlbum() {
    base = getDraftBase(await user.call(getAlbum, { params: { id: album.id } }));
  }

  /** Each action happens one second after the previous one on any device. */
  function applyAction(action) {
    world.clock.advance(1000);
    return drafts.applyActions(base, [action]);
  }

  await reloadAlbum();
  await restartApp();
  return {
    database,
    delayedRequests,
    restartApp,
    applyAction,
    setScore: (trackIndex, value) =>
      applyAction({ kind: 'score', trackId: album.trackIds[trackIndex], value }),
    getDraft: () => drafts.getDraft(album.id),
    getValues: () => resolveTracks(base, drafts.getDraft(album.id)?.edits).map(({ value }) => value),
    getNotes: () => resolveTracks(base, drafts.getDraft(album.id)?.edits).map(({ note }) => note),
    saveDraft: () => drafts.saveDraft(base, []),

    async syncDrafts(fault) {
      nextFault = fault;
      try {
        await drafts.syncWithServer();
        await reloadAlbum();
      } catch (error) {
        if (!(error instanceof SimulatedNetworkError)) throw error;
      }
    },
  };
}
