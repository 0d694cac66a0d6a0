/** Set-up for the browser tests of parties. */
import { createParty, joinPartyByCode } from '@runback/core/api/parties';
import type { Listener } from '@runback/dev/server/apiClient';
import { joinRoom } from './partyClient';
import type { TestAlbum, World } from './world';

/** Opens a party that `guests` have joined. The test drives the host through the returned socket client. */
export async function hostPartyFor(world: World, album: TestAlbum, guests: Listener[]) {
  const hostUser = await world.listener({ handle: 'partyhost' });
  const party = await hostUser.call(createParty, { body: { albumId: album.id } });
  const code = String(party.invite?.code);
  for (const guest of guests) await guest.call(joinPartyByCode, { params: { code } });
  return { party, code, path: `/parties/${party.id}`, host: await joinRoom(world, party.id, hostUser) };
}
