/** Renders the whole app against the shared test server. Tests run concurrently on the same sample data. */
import { createApp } from '@runback/app/App';
import { createApiCaller, createHttpClient } from '@runback/app/src/services/api/httpClient';
import { configure, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createBillingStub } from './billingStub';

const { apiUrl, sessions } = JSON.parse(process.env.COMPONENT_TEST_SERVER);

configure({ asyncUtilTimeout: 30_000 });

/** `handle` is one of FEATURED_LISTENERS. */
export function getSampleUser(handle = 'cratedigger') {
  const { token, userId } = sessions[handle];
  return { id: userId, token, call: createApiCaller(createHttpClient({ apiUrl, token })) };
}

/** `services` adds to or replaces the default stubs. A `user` of `null` starts the app signed out. */
export async function renderApp(path: string, { user = getSampleUser(), services = {} } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`runback:/${path}`);
  const App = createApp({
    apiUrl,
    sessionStore: {
      loadSession: async () => user && { token: user.token, userId: user.id },
      saveSession: jest.fn(),
      clearSession: jest.fn(),
    },
    appleAuth: { requestCredential: async () => null },
    billing: createBillingStub(),
    push: {
      getPermission: async () => 'undetermined',
      register: async () => null,
      unregister: jest.fn(),
      onReceive: () => jest.fn(),
    },
    ...services,
  });
  // Replies from the real server arrive between test steps, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await renderAsync(<App />);
}
