import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { createProgress } from '../../domain/phases';

function studyOnAnotherDevice(server) {
  server.storeRows({ progress: [{ ...createProgress(hotels.words[0].id), phase: 'studying' }] });
}

test('a launch syncs', async () => {
  const { server, relaunchApp } = await renderApp();
  studyOnAnotherDevice(server);
  await relaunchApp();
  expect(screen.getByLabelText('Studying 1')).toBeOnTheScreen();
});

test('a return to the foreground syncs', async () => {
  const { server, setAppState } = await renderApp();
  await setAppState('background');
  studyOnAnotherDevice(server);
  await setAppState('active');
  expect(screen.getByLabelText('Studying 1')).toBeOnTheScreen();
});

test('a reconnect syncs', async () => {
  const { server, setOnline } = await renderApp();
  await setOnline(false);
  studyOnAnotherDevice(server);
  await setOnline(true);
  expect(screen.getByLabelText('Studying 1')).toBeOnTheScreen();
});

test("the device's time zone reaches the server", async () => {
  const { server } = await renderApp({ server: createServer({ settings: { timezone: 'UTC' } }) });
  expect(server.settings.timezone).toBe('Asia/Tokyo');
});

test("the next unit's audio is prefetched", async () => {
  const { services } = await renderApp();
  await advanceTimers(5000);
  expect(services.audioCache.hasClip(services.api.resolveUrl(hotels.words[0].audioUrl))).toBe(true);
});

test('the language preference overrides the device language', async () => {
  await renderApp({ preferences: { language: 'ja' } });
  expect(screen.getByRole('tab', { name: 'マイページ' })).toBeOnTheScreen();
});

test('a failed storage read can be retried', async () => {
  const { services } = await renderApp({ configureServices: ({ storage }) => (storage.isReadFailing = true) });
  services.storage.isReadFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('button', { name: 'Study Hotels' })).toBeOnTheScreen();
});
