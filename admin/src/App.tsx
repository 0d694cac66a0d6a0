import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { createDataProvider } from './api/dataProvider';
import { authProvider } from './auth/authProvider';
import { SignInPage } from './auth/SignInPage';
import { resources } from './resources';
import { theme } from './theme';

const dataProvider = createDataProvider(resources);

export function App(): ReactElement {
  return (
    <Admin
      title="Runback console"
      authProvider={authProvider}
      dataProvider={dataProvider}
      loginPage={SignInPage}
      theme={theme}
      darkTheme={null}
      disableTelemetry
      requireAuth
    >
      {resources.map(({ api, ...props }) => (
        <Resource key={props.name} {...props} />
      ))}
    </Admin>
  );
}
