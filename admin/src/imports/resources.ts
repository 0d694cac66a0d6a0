import SyncIcon from '@mui/icons-material/Sync';
import { getImportRun, type ImportRun, listImportRuns } from '@runback/core/api/imports';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { ImportList } from './ImportList';
import { ImportShow } from './ImportShow';

export const importResources: ConsoleResource[] = [
  defineResource<ImportRun>({
    name: 'imports',
    icon: SyncIcon,
    list: ImportList,
    show: ImportShow,
    api: {
      list: (query) => callApi(listImportRuns, { query }),
      get: (id) => callApi(getImportRun, { params: { id } }),
    },
  }),
];
