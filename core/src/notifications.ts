/** Every kind of notification with its wording, which the Activity tab and the pushes share. */
import { countryName } from './countries';

export const NOTIFICATION_TOPICS = ['duels', 'leagues', 'social', 'releases'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The texts are i18next templates. A listener can mute pushes by topic. */
export const NOTIFICATIONS = {
  challenged: { topic: 'duels', text: '{{actor}} challenged you to a duel' },
  duelAccepted: { topic: 'duels', text: '{{actor}} accepted your duel on {{album}}' },
  duelDeclined: { topic: 'duels', text: '{{actor}} passed on your duel' },
  rivalLockedIn: { topic: 'duels', text: '{{actor}} locked in on {{album}}. Your move' },
  duelClosing: { topic: 'duels', text: '12 hours left in your duel with {{actor}}' },
  duelSettled: { topic: 'duels', text: 'Your duel with {{actor}} is decided. See who was closer' },
  leagueUp: { topic: 'leagues', text: 'You finished #{{rank}} and moved up to {{tier}} league' },
  leagueStay: { topic: 'leagues', text: 'You finished #{{rank}} and stay in {{tier}} league' },
  leagueDown: { topic: 'leagues', text: 'You finished #{{rank}} and dropped to {{tier}} league' },
  seasonResult: { topic: 'leagues', text: 'Season {{season}} is over. You finished #{{rank}}' },
  crownWon: { topic: 'leagues', text: 'You took the crown. Nobody has more XP this season' },
  crownLost: { topic: 'leagues', text: 'You lost the crown' },
  countryCrownWon: { topic: 'leagues', text: 'You took the silver crown for {{country}}' },
  countryCrownLost: { topic: 'leagues', text: 'You lost the silver crown for {{country}}' },
  followed: { topic: 'social', text: '{{actor}} followed you' },
  inviteAccepted: { topic: 'social', text: '{{actor}} accepted your invite. You can duel now' },
  replied: { topic: 'social', text: '{{actor}} replied to you on {{album}}' },
  partyInvite: { topic: 'social', text: '{{actor}} invited you to a listening party for {{album}}' },
  released: { topic: 'releases', text: '{{album}} by {{artist}} is out now' },
} as const satisfies Record<string, { topic: NotificationTopic; text: string }>;

export type NotificationKind = keyof typeof NOTIFICATIONS;
export type NotificationValues = Record<string, string | number>;

interface Subjects {
  actor: { handle: string | null } | null;
  album: { title: string; artistCredit: string } | null;
  values: NotificationValues;
}

/** What fills a notification's template. */
export function templateValues({ actor, album, values }: Subjects): NotificationValues {
  return {
    ...values,
    actor: actor?.handle ?? 'Someone',
    album: album?.title ?? '',
    artist: album?.artistCredit ?? '',
    country: countryName(String(values.country ?? '')),
  };
}
