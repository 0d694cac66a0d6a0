/** Ranked lists and tier lists. */
import * as api from '@runback/core/api/lists';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { readList, readTierListTemplate, readUserLists } from './read';
import { createList, deleteList, updateList } from './write';

export const listsFeature: Feature = ({ db, pool, handle }) => {
  const limitNewLists = hourlyLimit(pool, 'new lists', 60);

  handle(api.listUserLists, ({ viewer, params, query }) =>
    readUserLists(db, viewer, params.id, query.cursor),
  );
  handle(api.getList, ({ viewer, params }) => readList(db, viewer, params.id));
  handle(api.getTierListTemplate, ({ params }) => readTierListTemplate(db, params.id));

  handle(api.createList, async ({ viewer, body }) => {
    await limitNewLists(viewer.id);
    return transact(db, (tx) => createList(tx, viewer, body));
  });
  handle(api.updateList, ({ viewer, params, body }) =>
    transact(db, (tx) => updateList(tx, viewer, params.id, body)),
  );
  handle(api.deleteList, ({ viewer, params }) => deleteList(db, viewer, params.id));
};
