import AlbumIcon from '@mui/icons-material/Album';
import EventIcon from '@mui/icons-material/Event';
import LockIcon from '@mui/icons-material/Lock';
import {
  type AlbumRow,
  type AlbumValues,
  createAlbum,
  getConsoleAlbum,
  listConsoleAlbums,
  updateAlbum,
} from '@runback/core/api/console';
import { get, isEqual, omitBy } from 'lodash-es';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource, type ResourceApi } from '../api/resource';
import { AlbumCreate, AlbumEdit } from './AlbumForm';
import { AlbumList, ComingSoonList, VaultList } from './AlbumList';

const api: ResourceApi<AlbumRow, { q?: string; status?: AlbumRow['status'] }, AlbumValues> = {
  list: (query) => callApi(listConsoleAlbums, { query }),
  get: (id) => callApi(getConsoleAlbum, { params: { id } }),
  create: (body) => callApi(createAlbum, { body }),
  update(id, values, previous) {
    // Unchanged fields are left out, so that a save keeps what was written since the form was opened.
    const body = omitBy(values, (value, field) => isEqual(value, get(previous, field)));
    return callApi(updateAlbum, { params: { id }, body });
  },
};

const ALBUM_SECTIONS = [
  { name: 'albums', label: 'Albums', icon: AlbumIcon, list: AlbumList, status: 'released' },
  { name: 'coming-soon', label: 'Coming soon', icon: EventIcon, list: ComingSoonList, status: 'announced' },
  { name: 'vault', label: 'Vault', icon: LockIcon, list: VaultList, status: 'vault' },
] as const;

export const albumResources: ConsoleResource[] = ALBUM_SECTIONS.map(({ label, status, ...section }) =>
  defineResource({
    ...section,
    options: { label },
    create: <AlbumCreate status={status} />,
    edit: AlbumEdit,
    api,
  }),
);
