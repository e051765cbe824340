import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressByLabel, SETTLE_DURATION_MS } from '@genba/dev/testing/controls';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { renderRoute } from '@genba/dev/testing/renderRoute';
import { failRoute, stallRoute } from '@genba/dev/testing/serverRoutes';
import { screen } from '@testing-library/react-native';

const [dialogue] = hotels.dialogues;
const undownloadedParams = { industryId: 'undownloaded-industry', dialogueId: dialogue.id };
const disconnectServer = (server) => (server.isReachable = false);

test('it shows skeletons while the industry downloads', async () => {
  const configureServer = (server) => stallRoute(server, 'GET /content');
  await renderRoute('Dialogue', undownloadedParams, { configureServer });
  expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
});

test('a failed download says so', async () => {
  await renderRoute('Dialogue', undownloadedParams, { configureServer: disconnectServer });
  expect(screen.getByText('Couldn’t load the dialogue')).toBeOnTheScreen();
});

test('Retry opens the dialogue once the server is reachable', async () => {
  const { server } = await renderRoute('Dialogue', undownloadedParams, { configureServer: disconnectServer });
  server.isReachable = true;
  server.handlers['GET /content'] = () => server.getContent({ industryId: hotels.industryId });
  await pressByLabel('Retry');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a dialogue that the stored copy lacks is not called removed when the download fails', async () => {
  const params = { industryId: hotels.industryId, dialogueId: 'new-dialogue' };
  const { server, setOnline } = await renderRoute('Dialogue', params);
  await setOnline(false);
  failRoute(server, 'GET /content');
  await setOnline(true);
  await advanceTimers(SETTLE_DURATION_MS);
  expect(screen.getByText('Couldn’t load the dialogue')).toBeOnTheScreen();
});

test('a removed dialogue says so', async () => {
  await renderRoute('Dialogue', { industryId: hotels.industryId, dialogueId: 'removed-dialogue' });
  expect(screen.getByText('This dialogue is no longer available')).toBeOnTheScreen();
});
