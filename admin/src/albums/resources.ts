import AlbumIcon from '@mui/icons-material/Album';
import { type AlbumRow, getConsoleAlbum, listConsoleAlbums } from '@runback/core/api/console';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { AlbumList } from './AlbumList';

export const albumResources: ConsoleResource[] = [
  defineResource<AlbumRow, { q?: string; status?: AlbumRow['status'] }>({
    name: 'albums',
    icon: AlbumIcon,
    list: AlbumList,
    api: {
      list: (query) => callApi(listConsoleAlbums, { query }),
      get: (id) => callApi(getConsoleAlbum, { params: { id } }),
    },
  }),
];
