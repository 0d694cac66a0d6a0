import MicIcon from '@mui/icons-material/Mic';
import {
  type ArtistRow,
  createArtist,
  getConsoleArtist,
  listConsoleArtists,
  updateArtist,
} from '@runback/core/api/console';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { ArtistCreate, ArtistEdit, ArtistList } from './ArtistPages';

export const artistResources: ConsoleResource[] = [
  defineResource<ArtistRow, { q?: string }>({
    name: 'artists',
    icon: MicIcon,
    list: ArtistList,
    create: ArtistCreate,
    edit: ArtistEdit,
    api: {
      list: (query) => callApi(listConsoleArtists, { query }),
      get: (id) => callApi(getConsoleArtist, { params: { id } }),
      create: (body) => callApi(createArtist, { body }),
      update: (id, body) => callApi(updateArtist, { params: { id }, body }),
    },
  }),
];
