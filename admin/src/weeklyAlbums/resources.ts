import StarIcon from '@mui/icons-material/Star';
import {
  clearWeeklyAlbum,
  listWeeklyAlbums,
  setWeeklyAlbum,
  type WeeklyAlbum,
  type WeeklyAlbumValues,
} from '@runback/core/api/console';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { WeeklyAlbumCreate, WeeklyAlbumList } from './WeeklyAlbumPages';

export const weeklyAlbumResources: ConsoleResource[] = [
  defineResource<WeeklyAlbum, object, WeeklyAlbumValues & { date: string }>({
    name: 'weekly-albums',
    options: { label: 'Album of the week' },
    icon: StarIcon,
    list: WeeklyAlbumList,
    create: WeeklyAlbumCreate,
    api: {
      list: (query) => callApi(listWeeklyAlbums, { query }),
      create: ({ date, ...body }) => callApi(setWeeklyAlbum, { params: { date }, body }),
      remove: (date) => callApi(clearWeeklyAlbum, { params: { date } }),
    },
  }),
];
