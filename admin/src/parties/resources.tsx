import HeadphonesIcon from '@mui/icons-material/Headphones';
import * as api from '@runback/core/api/parties';
import { callApi } from '../api/client';
import { type ConsoleResource, defineResource } from '../api/resource';
import { ReleasePartyCreate, ReleasePartyEdit } from './ReleasePartyForms';
import { ReleasePartyList } from './ReleasePartyList';

type ReleasePartyRecord = api.ListedParty & { hostHandle: string | null };

function toRecord(party: api.ListedParty): ReleasePartyRecord {
  return { ...party, hostHandle: party.host?.handle ?? null };
}

/** `DateTimeInput` holds a local time without an offset. */
function toSchedule({ startsAt, hostHandle }: api.ReleasePartyInput): Omit<api.ReleasePartyInput, 'albumId'> {
  return { startsAt: new Date(startsAt).toISOString(), hostHandle };
}

export const partyResources: ConsoleResource[] = [
  defineResource<ReleasePartyRecord, object, api.ReleasePartyInput>({
    name: 'release-parties',
    icon: HeadphonesIcon,
    options: { label: 'Release parties' },
    recordRepresentation: 'album.title',
    list: ReleasePartyList,
    create: ReleasePartyCreate,
    edit: ReleasePartyEdit,
    api: {
      async list(query) {
        const page = await callApi(api.listReleaseParties, { query });
        return { ...page, items: page.items.map(toRecord) };
      },
      get: (id) => callApi(api.getReleaseParty, { params: { id } }).then(toRecord),
      create: (values) =>
        callApi(api.scheduleReleaseParty, { body: { albumId: values.albumId, ...toSchedule(values) } }).then(
          toRecord,
        ),
      update: (id, values) =>
        callApi(api.updateReleaseParty, { params: { id }, body: toSchedule(values) }).then(toRecord),
      remove: (id) => callApi(api.deleteReleaseParty, { params: { id } }),
    },
  }),
];
