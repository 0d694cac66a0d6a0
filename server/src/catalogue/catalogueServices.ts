export type CatalogueServices = object;

export function createCatalogueServices(_environment: NodeJS.ProcessEnv): CatalogueServices {
  return {};
}
