import { FixtureServer } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressByText } from '@genba/dev/testing/controls';
import { renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

async function submitCredentials(buttonName, email = 'learner@example.com', password = 'long enough') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

async function renderSignUp() {
  const app = await renderApp({ server: new FixtureServer(), isSignedIn: false });
  fireEvent.press(screen.getByRole('radio', { name: 'Sign up' }));
  return app;
}

test('a new learner goes from sign-up to the Industry Picker', async () => {
  await renderSignUp();
  await submitCredentials('Create account');
  expect(screen.getByText('Choose your industries')).toBeOnTheScreen();
});

test('a returning learner goes from sign-in to Home', async () => {
  await renderApp({ isSignedIn: false });
  await submitCredentials('Sign in');
  expect(await screen.findByRole('button', { name: 'Study Hotels' })).toBeOnTheScreen();
});

test('a short password is refused without a request', async () => {
  const { server } = await renderSignUp();
  await submitCredentials('Create account', 'learner@example.com', 'short');
  expect(screen.getByText('Use 8 characters or more.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a full-width address with spaces is sent in its plain form', async () => {
  const { server } = await renderSignUp();
  await submitCredentials('Create account', ' ｌｅａｒｎｅｒ＠example.com ');
  expect(server.requests[0].body.email).toBe('learner@example.com');
});

test('a taken address is explained beside its field', async () => {
  const { server } = await renderSignUp();
  failRoute(server, 'POST /auth/signup', 409, 'email_taken');
  await submitCredentials('Create account');
  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

test('a failed request says so', async () => {
  const { setOnline } = await renderApp({ isSignedIn: false });
  await setOnline(false);
  await submitCredentials('Sign in');
  expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
});

test('a failed request keeps what was typed', async () => {
  const { setOnline } = await renderApp({ isSignedIn: false });
  await setOnline(false);
  await submitCredentials('Sign in');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('learner@example.com');
});

test('no screen with questions opens until the first pull completes', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  failRoute(server, 'POST /sync');
  await submitCredentials('Sign in');
  expect(screen.getByText('Couldn’t load your progress')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('cancelling Sign in with Apple sends no request', async () => {
  const configureServices = (services) => (services.appleSignIn.requestCredential = async () => null);
  const { server } = await renderApp({ isSignedIn: false, configureServices });
  await pressByText('Sign in with Apple');
  expect(server.requests).toEqual([]);
});

test('a 401 returns to Welcome with the reason', async () => {
  const { server, relaunchApp } = await renderApp();
  failRoute(server, 'POST /sync', 401, 'unauthorized');
  await relaunchApp();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
