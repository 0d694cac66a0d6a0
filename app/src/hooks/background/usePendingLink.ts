/** Keeps an invite or party link that is opened before sign-in, across restarts, and opens it afterwards. */
import { useLinkTo } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { showErrorToast } from '../../services/toasts';

const PENDING_PATH_KEY = 'pendingLinkPath';
const JOIN_PATH_PATTERN = /\/(invite|join)\/\w+/;

/** `useLinkingURL` repeats the last URL on every mount, such as after signing out. */
const handledUrls = new Set<string | null>();

/** Call while the main navigator is not mounted. */
export function useLinkCapture(): void {
  const { devicePreferences } = useRuntime();
  const url = useLinkingURL();
  useEffect(() => {
    const path = url?.match(JOIN_PATH_PATTERN)?.[0];
    if (path && !handledUrls.has(url))
      devicePreferences.setValue(PENDING_PATH_KEY, path).catch(showErrorToast);
  }, [devicePreferences, url]);
}

/** Call inside the main navigator. */
export function usePendingLink(): void {
  const { devicePreferences } = useRuntime();
  const url = useLinkingURL();
  const linkTo = useLinkTo();

  useEffect(() => {
    handledUrls.add(url);
  }, [url]);

  const openPendingLink = useEffectEvent(async () => {
    const path = await devicePreferences.getValue<string | null>(PENDING_PATH_KEY, null);
    if (!path) return;
    await devicePreferences.setValue(PENDING_PATH_KEY, null);
    linkTo(path);
  });
  useEffect(() => {
    openPendingLink().catch(showErrorToast);
  }, []);
}
