import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the production entry starts on Welcome, without demo accounts', async () => {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);
  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
  expect(screen.queryByText(/demo/i)).toBeNull();
});
