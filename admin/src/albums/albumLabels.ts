import type { AlbumField, AlbumRow } from '@runback/core/api/console';

export const STATUS_LABELS: Record<AlbumRow['status'], string> = {
  released: 'Released',
  announced: 'Coming soon',
  vault: 'Vault',
};

export const STATUS_CHOICES = Object.entries(STATUS_LABELS).map(([id, name]) => ({ id, name }));

export const TYPE_CHOICES = [
  { id: 'album', name: 'Album' },
  { id: 'EP', name: 'EP' },
];

export const FIELD_LABELS: Record<AlbumField, string> = {
  title: 'Title',
  artistIds: 'Artists',
  type: 'Type',
  status: 'Status',
  releaseDate: 'Release date',
  coverUrl: 'Cover',
  isListed: 'List under Coming soon',
  tracks: 'Tracks',
};
