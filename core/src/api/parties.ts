/** The HTTP routes of listening parties and release parties. partySocket.ts declares the live events. */
import { z } from 'zod';
import { PARTY_STATES } from '../party';
import { joinCode } from './people';
import { route } from './route';
import {
  albumCard,
  count,
  id,
  idParams,
  instant,
  page,
  pageQuery,
  person,
  score,
  text,
  trackScore,
} from './shapes';

const roomResults = z.object({
  albumMean: score.nullable().describe('The mean of the track means'),
  trackMeans: z.array(z.object({ trackId: id, mean: score, count })).describe('N/A is left out'),
  scores: z
    .array(trackScore.extend({ userId: id }))
    .describe("Each participant's score for the current track. Empty in a large room"),
  participantMeans: z
    .array(z.object({ userId: id, mean: score.nullable() }))
    .describe("Each participant's mean over all tracks. Empty in a large room"),
});
export type RoomResults = z.infer<typeof roomResults>;

export const partyRoom = z.object({
  state: z.enum(PARTY_STATES),
  hostId: id.nullable(),
  currentTrackId: id.nullable(),
  participantCount: count,
  participants: z.array(person).describe('The host first. A large room lists only the first few'),
  results: roomResults.nullable().describe('null while sealed by a duel'),
});
export type PartyRoom = z.infer<typeof partyRoom>;

const listedParty = z.object({
  id,
  album: albumCard,
  host: person.nullable(),
  isRelease: z.boolean(),
  state: z.enum(PARTY_STATES),
  startsAt: instant,
  participantCount: count,
  hasJoined: z.boolean(),
});
export type ListedParty = z.infer<typeof listedParty>;

const party = listedParty.extend({
  room: partyRoom,
  invite: z
    .object({
      code: z.string(),
      url: z.url(),
      memberIds: z.array(id).describe('My friends who are invited or have joined'),
    })
    .nullable()
    .describe('null for the guests of a private party'),
});
export type Party = z.infer<typeof party>;

export const createParty = route({
  method: 'POST',
  path: '/parties',
  summary: 'Host a private party, or get the open one that I host for the album',
  body: z.object({ albumId: id }),
  reply: party,
});

export const listParties = route({
  method: 'GET',
  path: '/parties',
  summary: 'My open parties and invitations, then the next release parties',
  reply: z.array(listedParty),
});

export const getParty = route({
  method: 'GET',
  path: '/parties/:id',
  summary: 'A party with the current state of its room',
  params: idParams,
  reply: party,
});

export const inviteToParty = route({
  method: 'PUT',
  path: '/parties/:id/invitations/:userId',
  summary: 'Invite a friend',
  params: idParams.extend({ userId: id }),
});

export const leaveParty = route({
  method: 'DELETE',
  path: '/parties/:id/membership',
  summary: 'Decline an invitation, or leave and withdraw my scores from the room. My draft is kept',
  params: idParams,
});

const codeParams = z.object({ code: joinCode });

export const getPartyByCode = route({
  method: 'GET',
  path: '/party-codes/:code',
  summary: 'The party that a code admits to',
  params: codeParams,
  reply: listedParty,
});

export const joinPartyByCode = route({
  method: 'POST',
  path: '/party-codes/:code/join',
  summary: 'Join a party with its code',
  params: codeParams,
  reply: party,
});

const releasePartyBody = z.object({
  albumId: id,
  startsAt: instant,
  hostHandle: text(100).nullish().describe('Defaults to the editor who sends the request'),
});
export type ReleasePartyInput = z.infer<typeof releasePartyBody>;

export const listReleaseParties = route({
  method: 'GET',
  path: '/console/release-parties',
  summary: 'All release parties, latest start first',
  access: 'editor',
  query: pageQuery,
  reply: page(listedParty),
});

export const scheduleReleaseParty = route({
  method: 'POST',
  path: '/console/release-parties',
  summary: 'Schedule a public release party',
  access: 'editor',
  body: releasePartyBody,
  reply: listedParty,
});

const releasePartyRoute = {
  path: '/console/release-parties/:id',
  access: 'editor',
  params: idParams,
} as const;

export const getReleaseParty = route({
  ...releasePartyRoute,
  method: 'GET',
  summary: 'A release party',
  reply: listedParty,
});

export const updateReleaseParty = route({
  ...releasePartyRoute,
  method: 'PUT',
  summary: 'Change the start or the host of a release party that is in its lobby',
  body: releasePartyBody.omit({ albumId: true }),
  reply: listedParty,
});

export const deleteReleaseParty = route({
  ...releasePartyRoute,
  method: 'DELETE',
  summary: "Delete a release party. Its participants' drafts are kept",
});
