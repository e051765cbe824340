import { FixtureError, FixtureServer } from '@genba/dev/fixtureApi/FixtureServer';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function submitCredentials(buttonName, email = 'learner@example.com', password = 'long enough') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTimers(0);
}

async function renderSignUp(server = new FixtureServer()) {
  const app = await renderApp({ server, isSignedIn: false });
  fireEvent.press(screen.getByRole('radio', { name: 'Sign up' }));
  return app;
}

function refuseRoute(server, route, status, code) {
  server.handlers[route] = () => {
    throw new FixtureError(status, code);
  };
  return server;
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
  await renderSignUp(refuseRoute(new FixtureServer(), 'POST /auth/signup', 409, 'email_taken'));
  await submitCredentials('Create account');
  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

test('a failed request keeps what was typed', async () => {
  const { setOnline } = await renderApp({ isSignedIn: false });
  await setOnline(false);
  await submitCredentials('Sign in');
  expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('learner@example.com');
});

test('no screen with questions opens until the first pull completes', async () => {
  await renderApp({ server: refuseRoute(createServer(), 'POST /sync', 503, 'service_unavailable'), isSignedIn: false });
  await submitCredentials('Sign in');
  expect(screen.getByText('Couldn’t load your progress')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('cancelling Sign in with Apple sends no request', async () => {
  const configureServices = (services) => (services.appleSignIn.requestCredential = async () => null);
  const { server } = await renderApp({ isSignedIn: false, configureServices });
  fireEvent.press(screen.getByText('Sign in with Apple'));
  await advanceTimers(0);
  expect(server.requests).toEqual([]);
});

test('a 401 returns to Welcome with the reason', async () => {
  const { server, relaunchApp } = await renderApp();
  refuseRoute(server, 'POST /sync', 401, 'unauthorized');
  await relaunchApp();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
