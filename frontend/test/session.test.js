import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser, renderApp } from './support/renderApp';

test('a token that survived a reinstall is cleared', async () => {
  const tokenStore = { getToken: async () => 'token', clearToken: jest.fn() };
  await renderApp({ services: { tokenStore } });
  await screen.findByText('Continue with e-mail');
  expect(tokenStore.clearToken).toHaveBeenCalled();
});

test('signing out from a pushed screen returns to Welcome', async () => {
  await renderApp({ user: buildUser('provider'), path: '/settings' });
  fireEvent.press(await screen.findByText('Sign out'));
  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});
