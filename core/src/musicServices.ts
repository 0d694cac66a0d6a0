/** The outside services that a song can be opened in. */

export const MUSIC_SERVICES = [
  'spotify',
  'appleMusic',
  'youtubeMusic',
  'tidal',
  'deezer',
  'soundcloud',
] as const;
export type MusicService = (typeof MUSIC_SERVICES)[number];

export interface SongLinks {
  app: string;
  web: string;
}

// A service with no known scheme is offered its web address, which its app claims when installed.
const SEARCH_PREFIXES: Record<MusicService, { app?: string; web: string }> = {
  spotify: { app: 'spotify:search:', web: 'https://open.spotify.com/search/' },
  appleMusic: { app: 'music://music.apple.com/search?term=', web: 'https://music.apple.com/search?term=' },
  youtubeMusic: { app: 'youtubemusic://search?q=', web: 'https://music.youtube.com/search?q=' },
  tidal: { web: 'https://tidal.com/search?q=' },
  deezer: { web: 'https://www.deezer.com/search/' },
  soundcloud: { web: 'https://soundcloud.com/search?q=' },
};

export function songLinks(service: MusicService, artist: string, title: string): SongLinks {
  const query = encodeURIComponent(`${artist} ${title}`);
  const { web, app = web } = SEARCH_PREFIXES[service];
  return { app: app + query, web: web + query };
}
