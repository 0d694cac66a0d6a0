/** The sample listeners. They sign in like anyone else, with a code sent to the dev mailbox. */

export interface SampleListener {
  handle: string;
  country: string;
  /** Roughly how many albums they rate in a day. */
  appetite: number;
  isPro?: boolean;
}

const FEATURED_PLAYERS: (SampleListener & { about: string })[] = [
  {
    handle: 'cratedigger',
    country: 'CA',
    appetite: 0.6,
    about: 'A regular: ratings, trophies, friends and duels in every state',
  },
  {
    handle: 'lowpass',
    country: 'CA',
    appetite: 0.6,
    isPro: true,
    about: "Pro, and cratedigger's closest rival",
  },
  { handle: 'completist', country: 'US', appetite: 1.4, about: "Free, with this month's ratings used up" },
];

export const SAMPLE_EDITOR = {
  handle: 'editor',
  country: 'US',
  about: 'A catalogue editor, for the console at /admin',
};

/** The accounts that the dev page lists. */
export const FEATURED_LISTENERS = [...FEATURED_PLAYERS, SAMPLE_EDITOR];

const COUNTRIES = ['US', 'US', 'CA', 'GB', 'US', 'FR', 'NG', 'DE', 'BR', 'JP', 'CA'];

const OTHER_HANDLES =
  `boombap_b snarehead dustyloop sixteenbars needle_drop offkilter hookline adlib_al verse_two
  monoblock fadeaway b_sider kickflip808 tapewarp rimclick linernotes breakbeat_bo no_skips auxcord_ana
  sample_snitch flowstate punchline_p vinylvic subwoofer_sue coldopen double_time crossfade ghostnote reload_rae`.split(
    /\s+/,
  );

export const SAMPLE_LISTENERS: SampleListener[] = [
  ...FEATURED_PLAYERS,
  ...OTHER_HANDLES.map((handle, index) => ({
    handle,
    country: COUNTRIES[index % COUNTRIES.length] ?? 'US',
    appetite: 0.3 + ((index * 7) % 10) / 14,
    isPro: index % 6 === 1,
  })),
];

export function addressOf(handle: string): string {
  return `${handle.toLowerCase()}@runback.test`;
}
