import type { SongLinks } from '@runback/core/musicServices';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens `links.app`, or `links.web` in the browser when no installed app handles it. */
export async function openSong(links: SongLinks): Promise<void> {
  try {
    await openURL(links.app);
  } catch {
    await openBrowserAsync(links.web);
  }
}
