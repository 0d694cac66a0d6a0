/** Profiles, follows, blocks and invites. */
import { z } from 'zod';
import { TIERS } from '../league';
import { route } from './route';
import { count, id, idParams, page, pageQuery, person } from './shapes';

const profile = z.object({
  person,
  country: z.string().nullable(),
  xp: count,
  leagueTier: z.enum(TIERS),
  ratings: count,
  followers: count,
  following: count,
  isFollowed: z.boolean(),
  followsMe: z.boolean(),
  isBlocked: z.boolean().describe('Whether I have blocked them'),
});
export type Profile = z.infer<typeof profile>;

export const getProfile = route({
  method: 'GET',
  path: '/users/:id',
  summary: "A listener's public profile",
  params: idParams,
  reply: profile,
});

export const followUser = route({
  method: 'PUT',
  path: '/users/:id/follow',
  summary: 'Follow someone',
  params: idParams,
});

export const unfollowUser = route({
  method: 'DELETE',
  path: '/users/:id/follow',
  summary: 'Stop following someone',
  params: idParams,
});

export const blockUser = route({
  method: 'PUT',
  path: '/users/:id/block',
  summary: 'Block someone, which ends follows and open duels between us',
  params: idParams,
});

export const unblockUser = route({
  method: 'DELETE',
  path: '/users/:id/block',
  summary: 'Lift a block',
  params: idParams,
});

export const listBlocked = route({
  method: 'GET',
  path: '/me/blocked',
  summary: 'The people I have blocked',
  query: pageQuery,
  reply: page(person),
});

export const FOLLOW_SIDES = ['followers', 'following'] as const;
export type FollowSide = (typeof FOLLOW_SIDES)[number];

export const listFollows = route({
  method: 'GET',
  path: '/users/:id/follows',
  summary: "A listener's followers, or the people they follow",
  params: idParams,
  query: pageQuery.extend({ side: z.enum(FOLLOW_SIDES) }),
  reply: page(person.extend({ isFollowed: z.boolean() })),
});

const friend = person.extend({ hasRated: z.boolean() });
export type Friend = z.infer<typeof friend>;

export const listFriends = route({
  method: 'GET',
  path: '/me/friends',
  summary: 'The people I can duel, and whether each has rated an album',
  query: pageQuery.extend({ albumId: id.optional() }),
  reply: page(friend),
});

/** Letters and digits that cannot be taken for each other. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;

/** A code as people pass it on: in either case, spaced or dashed, or still at the end of its link. */
export const joinCode = z
  .string()
  .max(300, { abort: true })
  .overwrite((typed) =>
    typed
      .replace(/[?#].*$/, '')
      .replace(/[\s/]+$/, '')
      .replace(/^.*\//s, '')
      .replace(/[\s-]/g, '')
      .toUpperCase(),
  )
  .regex(new RegExp(`^[0-9A-Z]{${JOIN_CODE_LENGTH}}$`), `A code has ${JOIN_CODE_LENGTH} letters and digits`);

export const getMyInvite = route({
  method: 'GET',
  path: '/me/invite',
  summary: 'My invite code and link',
  reply: z.object({ code: z.string(), url: z.url() }),
});

export const getInvite = route({
  method: 'GET',
  path: '/invites/:code',
  summary: 'Whose invite a code is',
  params: z.object({ code: joinCode }),
  reply: z.object({ person, isFriend: z.boolean() }),
});

export const acceptInvite = route({
  method: 'POST',
  path: '/invites/:code/accept',
  summary: 'Become friends with the owner of a code',
  params: getInvite.params,
});
