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

export const albumResources: ConsoleResource[] = [
  defineResource({
    name: 'albums',
    icon: AlbumIcon,
    list: AlbumList,
    create: <AlbumCreate status="released" />,
    edit: AlbumEdit,
    api,
  }),
  defineResource({
    name: 'coming-soon',
    options: { label: 'Coming soon' },
    icon: EventIcon,
    list: ComingSoonList,
    create: <AlbumCreate status="announced" />,
    edit: AlbumEdit,
    api,
  }),
  defineResource({
    name: 'vault',
    options: { label: 'Vault' },
    icon: LockIcon,
    list: VaultList,
    create: <AlbumCreate status="vault" />,
    edit: AlbumEdit,
    api,
  }),
];
