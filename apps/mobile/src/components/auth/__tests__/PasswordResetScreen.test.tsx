import { pressButton } from '@genba/dev/testing/controls';
import { renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

const REQUEST_ROUTE = 'POST /auth/password-reset/request';
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

async function requestCode() {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'learner@example.com');
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  return app;
}

async function submitCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough');
  await pressButton('Reset and sign in');
}

test('the code is requested for the address typed on Welcome', async () => {
  const { server } = await requestCode();
  expect(server.requests).toMatchObject([{ route: REQUEST_ROUTE, body: { email: 'learner@example.com' } }]);
});

test('a code in full-width digits is sent in its plain form', async () => {
  const { server } = await requestCode();
  await submitCode('１２３４５６');
  expect(server.requests.find(({ route }) => route === CONFIRM_ROUTE).body.code).toBe('123456');
});

test('a refused code is explained beside its field', async () => {
  const { server } = await requestCode();
  failRoute(server, CONFIRM_ROUTE, 400, 'invalid_reset_code');
  await submitCode('123456');
  expect(screen.getByText('This code is incorrect or has expired.')).toBeOnTheScreen();
});

test('a rate-limited request for a new code says so', async () => {
  const { server } = await requestCode();
  failRoute(server, REQUEST_ROUTE, 429, 'rate_limited');
  await pressButton('Send a new code');
  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});
