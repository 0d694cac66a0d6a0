/** Adapts each resource's API calls to react-admin's data provider. */
import type { Page } from '@runback/core/api/shapes';
import type { DataProvider, Identifier, RaRecord } from 'react-admin';
import type { ConsoleResource } from './resource';

type Operations = Required<ConsoleResource['api']>;

export function createDataProvider(resources: ConsoleResource[]): DataProvider {
  // react-admin requests page numbers and the API takes cursors, so each page's `nextCursor` is kept.
  const nextCursors = new Map<string, string | null>();

  function getOperation<Name extends keyof Operations>(resource: string, name: Name): Operations[Name] {
    const operation = resources.find((candidate) => candidate.name === resource)?.api[name];
    if (!operation) throw new Error(`Resource "${resource}" does not declare api.${name}`);
    return operation as Operations[Name];
  }

  async function loadPage(resource: string, filter: object, pageNumber: number): Promise<Page<RaRecord>> {
    const previousKey = JSON.stringify([resource, filter, pageNumber - 1]);
    if (pageNumber > 1 && !nextCursors.has(previousKey)) await loadPage(resource, filter, pageNumber - 1);

    const cursor = nextCursors.get(previousKey);
    const page =
      cursor === null
        ? { items: [], nextCursor: null }
        : await getOperation(resource, 'list')({ ...filter, cursor });
    nextCursors.set(JSON.stringify([resource, filter, pageNumber]), page.nextCursor);
    return page;
  }

  // `DataProvider` lets the caller choose the record type, which only `never` satisfies.
  async function loadRecord(resource: string, id: Identifier): Promise<never> {
    return (await getOperation(resource, 'get')(String(id))) as never;
  }

  return {
    async getList(resource, { filter, pagination }) {
      const pageNumber = pagination?.page ?? 1;
      const { items, nextCursor } = await loadPage(resource, filter as object, pageNumber);
      return {
        data: items as never[],
        pageInfo: { hasPreviousPage: pageNumber > 1, hasNextPage: nextCursor !== null },
      };
    },
    getOne: async (resource, { id }) => ({ data: await loadRecord(resource, id) }),
    getMany: async (resource, { ids }) => ({
      data: await Promise.all(ids.map((id) => loadRecord(resource, id))),
    }),
    create: async (resource, { data }) => ({ data: (await getOperation(resource, 'create')(data)) as never }),
    update: async (resource, { id, data, previousData }) => ({
      data: (await getOperation(resource, 'update')(String(id), data, previousData as RaRecord)) as never,
    }),
    async delete(resource, { id }) {
      await getOperation(resource, 'remove')(String(id));
      return { data: { id } as never };
    },
    getManyReference: () => Promise.reject(new Error('getManyReference is not supported')),
    updateMany: () => Promise.reject(new Error('updateMany is not supported')),
    deleteMany: () => Promise.reject(new Error('deleteMany is not supported')),
  };
}
