import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatReleaseDate } from '../../utils/formatTime';
import { AlbumRow } from '../album/AlbumRow';

/** `AlbumRow` with the whole release date on a line of its own. */
export function ReleaseRow(props: ComponentProps<typeof AlbumRow>): ReactNode {
  const { t } = useTranslation();
  const { artistCredit, releaseDate } = props.album;
  const dateText = releaseDate ? formatReleaseDate(releaseDate) : t('discover.dateUnknown');
  return <AlbumRow subtitle={`${artistCredit}\n${dateText}`} {...props} />;
}
