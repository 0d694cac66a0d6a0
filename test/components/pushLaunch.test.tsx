import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('a push that launched the app opens its screen', async () => {
  const push = {
    getPermission: async () => 'undetermined',
    onReceive(handler) {
      handler({ link: '/crowns', wasTapped: true });
      return jest.fn();
    },
  };
  await renderApp('/search', { services: { push } });

  expect(await screen.findByText('The world')).toBeOnTheScreen();
});
