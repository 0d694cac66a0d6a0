const STORAGE_KEY = 'runback.console.token';

export function readSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function saveSessionToken(token: string): void {
  localStorage.setItem(STORAGE_KEY, token);
}

export function clearSessionToken(): void {
  localStorage.removeItem(STORAGE_KEY);
}
