import { api } from '@test/api/server';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { authRoutes } from '@test/screens/authRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

async function choosePreference(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime(1000);
}

test('choosing Korean translates the app and tells the server', async () => {
  await renderApp({ url: '/settings' });

  await choosePreference(/Language/, '한국어');

  expect(screen.getByText('화면 테마')).toBeOnTheScreen();
  expect(api.getRequests('updateAccount')).toMatchObject([
    { body: { language: 'ko' }, headers: { 'Accept-Language': 'ko' } },
  ]);
});

test('the chosen appearance survives a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await choosePreference(/Appearance/, 'Dark');

  await app.restart();

  expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
});

test('the chosen appearance applies to the views of the system', async () => {
  const app = await renderApp({ url: '/settings' });

  await choosePreference(/Appearance/, 'Dark');

  expect(app.services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Sign out asks first, then ends the session', async () => {
  const app = await renderApp({ url: '/settings', routes: authRoutes });

  await pressButton('Sign out');
  expect(app.getPathname()).toBe('/settings');
  await pressButton('Sign out');

  expect(app.getPathname()).toBe('/sign-in');
  expect(api.getRequests('deleteSession')).toHaveLength(1);
});
