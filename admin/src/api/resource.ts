import type { Page } from '@runback/core/api/shapes';
import type { RaRecord, ResourceProps } from 'react-admin';

/** The API calls behind a resource. Declare only those that its pages use. */
export interface ResourceApi<Item extends RaRecord, Filter, Values> {
  /** `query` holds the list's filter values and the cursor of the requested page. */
  list?(query: Filter & { cursor?: string }): Promise<Page<Item>>;
  get?(id: string): Promise<Item>;
  create?(values: Values): Promise<Item>;
  update?(id: string, values: Values, previous: Item): Promise<Item>;
  remove?(id: string): Promise<void>;
}

/** The props of react-admin's `Resource`, with its API calls. */
export interface ConsoleResource<
  Item extends RaRecord = RaRecord,
  Filter = object,
  Values = unknown,
> extends ResourceProps {
  api: ResourceApi<Item, Filter, Values>;
}

/** Types a resource by its records, its list filters and its form values. */
export function defineResource<Item extends RaRecord, Filter extends object = object, Values = Item>(
  resource: ConsoleResource<Item, Filter, Values>,
): ConsoleResource {
  return resource;
}
