/** Signing in, and the signed-in listener. */
import { z } from 'zod';
import { COUNTRY_NAMES } from '../countries';
import { TIERS } from '../league';
import { MUSIC_SERVICES } from '../musicServices';
import { NOTIFICATION_TOPICS } from '../notifications';
import { STORES } from '../pro';
import { route } from './route';
import { count, instant, person } from './shapes';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address');
export const signInCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'The code has 6 digits');
export const handle = z
  .string()
  .trim()
  .regex(/^\w{3,20}$/, 'A handle is 3 to 20 letters, digits or _');
const country = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => COUNTRY_NAMES.has(code), 'Use a two-letter country code');

const me = person.extend({
  email: z.string().nullable(),
  country: z.string().nullable(),
  xp: count,
  leagueTier: z.enum(TIERS),
  isEditor: z.boolean(),
  musicService: z.enum(MUSIC_SERVICES).nullable(),
  mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)),
  quota: z.object({
    left: count.nullable().describe('null for Pro'),
    albumsCounted: count,
    renewsAt: instant,
  }),
});
export type Me = z.infer<typeof me>;

export const signedIn = z.object({ token: z.string(), user: me });
export type SignedIn = z.infer<typeof signedIn>;

export const requestCode = route({
  method: 'POST',
  path: '/auth/email',
  summary: 'Mail a sign-in code',
  access: 'public',
  body: z.object({ email }),
  reply: z.object({ expiresInMinutes: count }),
});

export const verifyCode = route({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a mailed code for a session',
  access: 'public',
  body: z.object({ email, code: signInCode }),
  reply: signedIn,
});

/** The link at which the app receives the result of Apple's sign-in page. */
export const APPLE_RETURN_URL = 'runback://auth/apple';

export const startAppleSignIn = route({
  method: 'POST',
  path: '/auth/apple/start',
  summary: 'Create a single-use request for Apple sign-in',
  access: 'public',
  reply: z.object({
    authorizationUrl: z.url(),
    clientId: z.string(),
    state: z.string(),
    nonce: z.string().describe('A secret that only the app keeps. authorizationUrl has its SHA-256 hash'),
  }),
});

export const signInWithApple = route({
  method: 'POST',
  path: '/auth/apple',
  summary: "Exchange Apple's identity token for a session",
  access: 'public',
  body: z.object({
    identityToken: z.string().min(1).max(8000),
    authorizationCode: z.string().min(1).max(1000),
    nonce: z.string().min(1).max(100),
  }),
  reply: signedIn,
});

export const signOut = route({ method: 'POST', path: '/auth/sign-out', summary: 'Revoke this session' });

export const getMe = route({ method: 'GET', path: '/me', summary: 'The signed-in listener', reply: me });

export const updateMe = route({
  method: 'PATCH',
  path: '/me',
  summary: 'Change handle, country or preferences',
  body: z
    .object({
      handle,
      country,
      musicService: me.shape.musicService,
      mutedTopics: me.shape.mutedTopics.max(NOTIFICATION_TOPICS.length),
    })
    .partial(),
  reply: me,
});

export const deleteMe = route({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete my account. Final ratings stay in the statistics, anonymised',
});

const serverConfig = z.object({
  hasAppleSignIn: z.boolean(),
  stores: z.array(z.enum(STORES)).describe('The stores whose purchases this server can verify'),
  links: z.object({ terms: z.url().nullable(), privacy: z.url().nullable(), support: z.url().nullable() }),
});
export type ServerConfig = z.infer<typeof serverConfig>;

export const getServerConfig = route({
  method: 'GET',
  path: '/config',
  summary: "The optional services that are set up, and the operator's links",
  access: 'public',
  reply: serverConfig,
});
