export type ShareServices = object;
