import type { UpcomingAlbum } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPermissionHint } from './AlertPermissionHint';
import { AlertToggle } from './AlertToggle';
import { PreviewSection } from './PreviewSection';
import { ReleaseRow } from './ReleaseRow';

export function UpcomingAlbumRow({ album }: { album: UpcomingAlbum }): ReactNode {
  // The key resets the toggle's dialog and pending request when a list recycles the row.
  return <ReleaseRow album={album} action={<AlertToggle key={album.id} album={album} size="small" />} />;
}

/** Renders nothing without albums. */
export function ComingSoonSection({ albums }: { albums: UpcomingAlbum[] }): ReactNode {
  const { t } = useTranslation();
  if (albums.length === 0) return null;

  return (
    <PreviewSection title={t('discover.comingSoon')} screen="ComingSoon">
      <AlertPermissionHint albums={albums} />
      {albums.map((album) => (
        <UpcomingAlbumRow key={album.id} album={album} />
      ))}
    </PreviewSection>
  );
}
