import { useServices } from '../contexts/RuntimeContext';

/** Resolves a media path from an API reply against the API's base URL. */
export function useMediaUrl(path: string | null | undefined): string | null {
  const { apiUrl } = useServices();
  return path ? apiUrl + path : null;
}
