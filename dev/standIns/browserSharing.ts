/** Stands in for the share sheet: a file is downloaded, and text is displayed in a banner. */
import type { Sharing } from '@runback/app/src/services/interfaces/sharing';
import { showBanner } from './browserBanner';

export const browserSharing: Sharing = {
  writeTemporaryFile: ({ name, mimeType, content }) => ({
    name,
    mimeType,
    uri: URL.createObjectURL(new Blob([content], { type: mimeType })),
  }),
  shareFile: ({ name, uri }) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: name }).click()),
  shareText: (text) => Promise.resolve(showBanner(text)),
};
