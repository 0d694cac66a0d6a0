/** An in-memory party room with the socket's four events, for component tests. */
import type { PartyRoom } from '@runback/core/api/parties';
import type { Person } from '@runback/core/api/shapes';
import { ApiError } from '@runback/app/src/services/api/apiError';
import type {
  OpenPartyChannel,
  PartyChannelOptions,
} from '@runback/app/src/services/interfaces/partyChannel';
import { albumScore } from '@runback/core/score';

/** `appUser` is the participant whom the app under test speaks for. */
export function createMemoryBroadcaster({ host, appUser }: { host: Person; appUser: Person }) {
  const subscribers = new Set<PartyChannelOptions>();
  const participants = new Map([[host.id, host]]);
  let scores = [];
  let progress = { state: 'lobby', currentTrackId: null };
  let isConnected = true;

  function getMean(matchingScores) {
    return albumScore(matchingScores.map(({ value }) => value));
  }

  function getRoom(): PartyRoom {
    const numericScores = scores.filter(({ value }) => value !== null);
    const trackMeans = [...new Set(numericScores.map(({ trackId }) => trackId))].map((trackId) => {
      const trackScores = numericScores.filter((score) => score.trackId === trackId);
      return { trackId, mean: getMean(trackScores), count: trackScores.length };
    });
    return {
      ...progress,
      hostId: host.id,
      participantCount: participants.size,
      participants: [...participants.values()],
      results: {
        albumMean: albumScore(trackMeans.map(({ mean }) => mean)),
        trackMeans,
        scores: scores.filter(({ trackId }) => trackId === progress.currentTrackId),
        participantMeans: [...participants.keys()].map((userId) => ({
          userId,
          mean: getMean(scores.filter((score) => score.userId === userId)),
        })),
      },
    };
  }

  function receiveMessage(sender: Person, event: string, { trackId, value } = {}) {
    if ((event === 'track' || event === 'end') && sender.id !== host.id)
      throw new ApiError(403, 'host_only', 'Only the host can do that.');

    if (event === 'join') participants.set(sender.id, sender);
    if (event === 'track') progress = { state: 'live', currentTrackId: trackId };
    if (event === 'end') progress = { ...progress, state: 'ended' };
    if (event === 'score') {
      scores = scores.filter((score) => score.userId !== sender.id || score.trackId !== trackId);
      if (value !== 'untouched') scores.push({ userId: sender.id, trackId, value });
    }
    if (isConnected) for (const { onRoom } of subscribers) onRoom(getRoom());
  }

  const openPartyChannel: OpenPartyChannel = (options) => {
    subscribers.add(options);
    void Promise.resolve().then(() => receiveMessage(appUser, 'join'));
    return {
      sendMessage: async (event, message) => receiveMessage(appUser, event, message),
      close: () => subscribers.delete(options),
    };
  };

  return {
    openPartyChannel,
    receiveMessage,
    getRoom,
    disconnectApp() {
      isConnected = false;
      for (const { onDisconnect } of subscribers) onDisconnect();
    },
    reconnectApp() {
      isConnected = true;
      receiveMessage(appUser, 'join');
    },
  };
}
