/** What sample listeners do. All of it goes through the API, and so through the real rules. */
import type { Faker } from '@faker-js/faker';
import { getAlbum } from '@runback/core/api/catalogue';
import { acceptDuel, createDuel, type Duel, markDuelRevealed } from '@runback/core/api/duels';
import { saveRating } from '@runback/core/api/ratings';
import { nearestScore } from '@runback/core/score';
import type { Listener } from '../server/apiClient';
import type { LocalServer } from '../server/localServer';
import type { SampleListener } from './listeners';
import { idFor } from './release';

export type Player = Listener & SampleListener & { rated: Set<string> };

export interface Scene {
  server: LocalServer;
  random: Faker;
  players: Player[];
  /** The released albums. */
  albumIds: string[];
}

/** A steady number from 0 to 1 for a title, so that listeners broadly agree on what is good. */
function merit(title: string): number {
  return parseInt(idFor(title).slice(0, 4), 16) / 0xffff;
}

export async function rate({ random, albumIds }: Scene, player: Player, chosenId?: string): Promise<void> {
  const unrated = albumIds.filter((id) => !player.rated.has(id));
  const id = chosenId ?? unrated[Math.floor(random.number.float() ** 2 * unrated.length)];
  if (!id) return;
  const album = await player.call(getAlbum, { params: { id } });
  if (album.bar) return;

  const opinion =
    5.8 + 3.6 * Math.sqrt(merit(album.title)) + 2.4 * random.number.float({ min: -1, max: 0.8 }) ** 3;
  const tracks = album.tracks.map((track) => ({
    trackId: track.id,
    value: track.isInterludeHint
      ? null
      : nearestScore(
          opinion +
            2.4 * (merit(album.title + track.title) - 0.55) +
            random.number.float({ min: -0.9, max: 0.9 }),
        ),
  }));
  await player.call(saveRating, { params: { id }, body: { tracks } });
  player.rated.add(id);
}

export async function startBlindDuel(challenger: Player, opponent: Player): Promise<Duel> {
  const { id } = await challenger.call(createDuel, { body: { opponentId: opponent.id } });
  return opponent.call(acceptDuel, { params: { id } });
}

export async function playBlindDuel(scene: Scene, challenger: Player, opponent: Player): Promise<void> {
  const { id, album } = await startBlindDuel(challenger, opponent);
  for (const player of [challenger, opponent]) await rate(scene, player, album?.id);
  for (const player of [challenger, opponent]) await player.call(markDuelRevealed, { params: { id } });
}
