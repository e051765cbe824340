import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { failRoute } from '@genba/dev/testing/serverRoutes';
import { act, fireEvent, screen } from '@testing-library/react-native';

let sockets;

beforeEach(() => {
  sockets = [];
  jest.spyOn(Math, 'random').mockReturnValue(1 - Number.EPSILON);
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  };
});

afterEach(() => Math.random.mockRestore());

async function emitSocketEvent(handlerName, event) {
  await act(async () => sockets.at(-1)[handlerName]?.(event));
  await advanceTimers(0);
}

function receiveMessage(type) {
  return emitSocketEvent('onmessage', { data: JSON.stringify({ type }) });
}

/** Launches the app and clears the requests of the launch. */
async function launchApp() {
  const app = await renderApp();
  app.server.requests.length = 0;
  return { ...app, getRoutes: () => app.server.requests.map(({ route }) => route).sort() };
}

test('the token is the first message and is not in the URL', async () => {
  const { services } = await launchApp();
  await emitSocketEvent('onopen');
  expect(sockets[0].url).toBe('ws://localhost/live');
  expect(sockets[0].send.mock.calls).toEqual([[JSON.stringify({ token: services.api.getToken() })]]);
});

test.each([
  ['ready', ['GET /content', 'GET /industries', 'POST /sync']],
  ['content', ['GET /content', 'GET /industries']],
  ['learner', ['POST /sync']],
  ['unknown', []],
])('a message of type %s requests %j', async (type, expectedRoutes) => {
  const { getRoutes } = await launchApp();
  await receiveMessage(type);
  await advanceTimers(60_000);
  expect(getRoutes()).toEqual(expectedRoutes);
});

test('a message that is not JSON is ignored', async () => {
  const { getRoutes } = await launchApp();
  await emitSocketEvent('onmessage', { data: '<html>' });
  expect(getRoutes()).toEqual([]);
});

test('the sync that follows a learner message writes nothing, so it causes no further message', async () => {
  const { server } = await launchApp();
  await receiveMessage('learner');
  expect(server.requests[0].body).toEqual({
    cursor: expect.any(Number),
    progress: [],
    bookmarks: [],
    events: [],
    settings: {},
  });
});

test('an entitlement message unlocks paid units', async () => {
  const { server } = await launchApp();
  server.premiumUntil = '2028-01-10T03:00:00.000Z';
  await receiveMessage('entitlement');
  await advanceTimers(10);
  fireEvent.press(screen.getByText(hotels.units.find((unit) => !unit.isFree).title));
  expect(screen.getByRole('button', { name: 'Study this unit' })).toBeOnTheScreen();
});

describe('the reconnection delay', () => {
  async function expectReconnectionAfter(delayMs) {
    const socketCount = sockets.length;
    await emitSocketEvent('onclose', { code: 1006 });
    await advanceTimers(delayMs - 10);
    expect(sockets).toHaveLength(socketCount);
    await advanceTimers(10);
    expect(sockets).toHaveLength(socketCount + 1);
  }

  test('doubles', async () => {
    await launchApp();
    await expectReconnectionAfter(2000);
    await expectReconnectionAfter(4000);
  });

  test('is reset by a connection', async () => {
    await launchApp();
    await expectReconnectionAfter(2000);
    await receiveMessage('ready');
    await expectReconnectionAfter(2000);
  });
});

test.each([
  ['in the background', (app, isActive) => app.setAppState(isActive ? 'active' : 'background')],
  ['offline', (app, isActive) => app.setOnline(isActive)],
])('the socket stays closed while the app is %s', async (_name, setActive) => {
  const app = await launchApp();
  await setActive(app, false);
  await emitSocketEvent('onclose', { code: 1000 });
  await advanceTimers(60_000);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
  await setActive(app, true);
  expect(sockets).toHaveLength(2);
});

test('close code 4401 returns to Welcome without reconnecting', async () => {
  const { server } = await launchApp();
  failRoute(server, 'POST /sync', 401, 'account_deleted');
  await emitSocketEvent('onclose', { code: 4401 });
  await advanceTimers(60_000);
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(sockets).toHaveLength(1);
});
