import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers } from '@genba/dev/testing/renderApp';
import { addReceiptRoute } from '@genba/dev/testing/serverRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createStudyServer,
  editServerWords,
  queryHeading,
  queryHome,
  renderSetup,
  WAITING_FIELDS,
  words,
} from './studyHelpers';

const [firstUnit, secondUnit, lockedUnit] = hotels.units;
const freeWordCount = words.filter((word) => word.unitId !== lockedUnit.id).length;

test('the default range holds every accessible word', async () => {
  await renderSetup(createServer());
  expect(screen.getByText(`${freeWordCount} words in range`)).toBeOnTheScreen();
});

test('a session holds at most the chosen number of words', async () => {
  await renderSetup(createServer());
  await pressButton('Start');
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test('the session leaves out a deselected unit', async () => {
  await renderSetup(createServer());
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(firstUnit.title) }));
  await pressButton('Start');
  expect(queryHeading(words.find((word) => word.unitId === secondUnit.id).headword)).toBeOnTheScreen();
});

test('an empty range says so and disables Start', async () => {
  await renderSetup(createServer());
  fireEvent.press(screen.getByRole('checkbox', { name: 'Unstudied' }));
  expect(screen.getByText('No words match; widen your range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('a range of waiting words gives the next due time', async () => {
  await renderSetup(createStudyServer([WAITING_FIELDS]));
  expect(screen.getByText('No words match; widen your range')).toBeOnTheScreen();
  expect(screen.getByText('The next word is due tomorrow at 8:00')).toBeOnTheScreen();
});

test('words with fewer than three distractors are left out', async () => {
  await renderSetup(editServerWords(createServer(), (serverWords) => serverWords.slice(0, 3)));
  expect(screen.getByText('No words match; widen your range')).toBeOnTheScreen();
});

test('the values are remembered after a relaunch', async () => {
  const { relaunchApp } = await renderSetup(createServer());
  fireEvent.press(screen.getByRole('radio', { name: 'Weakest first' }));
  await relaunchApp();
  await pressButton('Study Hotels');
  expect(screen.getByRole('radio', { name: 'Weakest first' })).toBeChecked();
});

test('a locked unit opens the Paywall', async () => {
  await renderSetup(createServer());
  await pressButton(`${lockedUnit.title}, Premium`);
  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

describe('a purchase from a locked unit', () => {
  async function purchaseLockedUnit() {
    await renderSetup(addReceiptRoute(createServer()));
    await pressButton(`${lockedUnit.title}, Premium`);
    await advanceTimers(10);
    await pressButton('Subscribe');
    await advanceTimers(10);
  }

  test('selects that unit', async () => {
    await purchaseLockedUnit();
    expect(screen.getByRole('checkbox', { name: lockedUnit.title })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: firstUnit.title })).not.toBeChecked();
  });

  test('returns to the open Study Setup, so Back leads to Home', async () => {
    await purchaseLockedUnit();
    await pressButton('Back');
    expect(queryHome()).toBeOnTheScreen();
  });
});
