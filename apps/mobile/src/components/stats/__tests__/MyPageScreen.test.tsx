import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressControl, SETTLE_DURATION_MS } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createProgress } from '../../../domain/phases';

function buildEvent(localDate, fields) {
  const timestamp = `${localDate}T01:00:00.000Z`;
  const defaults = { kind: 'quiz', durationSec: 0, wordsStudied: 0, readingWords: null, readingSec: null };
  return {
    id: localDate,
    localDate,
    startedAt: timestamp,
    updatedAt: timestamp,
    sourceId: null,
    ...defaults,
    ...fields,
  };
}

async function openMyPage(rows = {}) {
  const app = await renderApp({ server: createServer({ rows }) });
  await pressControl('tab', 'My Page');
  return app;
}

const getChart = (title) => within(screen.getByLabelText(title));
const getTooltip = (chart) => chart.getByText(/ · /, { includeHiddenElements: true });

const events = [
  buildEvent('2026-12-01', { wordsStudied: 1000 }),
  buildEvent('2027-01-08', { wordsStudied: 40, durationSec: 4800 }),
  buildEvent('2027-01-10', { kind: 'reading', durationSec: 180, readingWords: 600, readingSec: 180 }),
];

test('the first day has an empty state that leads to Home', async () => {
  await openMyPage();
  await pressButton('Start studying');
  expect(screen.getByRole('tab', { name: 'Words', selected: true })).toBeOnTheScreen();
});

describe('the ring', () => {
  const progress = ['memorised', 'spelled'].map((phase, index) => ({
    ...createProgress(hotels.words[index].id),
    phase,
  }));

  test('counts spelled words as memorised', async () => {
    await openMyPage({ progress });
    expect(screen.getByRole('img', { name: '2 words memorised' })).toBeOnTheScreen();
  });

  test('includes locked words in its shares', async () => {
    await openMyPage({ progress });
    expect(screen.getByLabelText('Unstudied: 16 words, 89%')).toBeOnTheScreen();
  });
});

test('each of the four charts has the week’s summary', async () => {
  await openMyPage({ events });
  for (const name of [
    'Words studied, Total 40 words',
    'Reading speed, Average 200 WPM',
    'Study time, Total 1 h 23 min',
    'Words memorised, Total 0 words',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('tapping a bar shows that day’s value', async () => {
  await openMyPage({ events });
  await pressButton('Friday, January 8: 1 h 20 min', getChart('Study time'));
  expect(getTooltip(getChart('Study time'))).toHaveTextContent('Jan 8 · 1 h 20 min');
});

test('a day without a reading has no WPM', async () => {
  await openMyPage({ events });
  expect(screen.getByRole('button', { name: 'Saturday, January 9: No reading' })).toBeOnTheScreen();
});

test('a week without a reading explains its empty chart', async () => {
  await openMyPage({ events: events.slice(0, 2) });
  expect(getChart('Reading speed').getByText(/No reading in the last 7 days/)).toBeOnTheScreen();
});

test('Cumulative totals the whole history', async () => {
  await openMyPage({ events });
  await pressControl('radio', 'Cumulative');
  expect(getTooltip(getChart('Words studied'))).toHaveTextContent('Jan 10, 2027 · 1,040 words');
});

test('the cumulative chart steps to earlier days', async () => {
  await openMyPage({ events });
  await pressControl('radio', 'Cumulative');
  for (let stepCount = 0; stepCount < 3; stepCount += 1) {
    await pressButton('Previous day', getChart('Words studied'));
  }
  expect(screen.getByRole('img', { name: 'Jan 7, 2027 · 1,000 words' })).toBeOnTheScreen();
});

test('the week advances at midnight', async () => {
  const { advanceClock } = await openMyPage({ events });
  await advanceClock(12 * 3_600_000);
  expect(getChart('Words studied').getByRole('button', { name: 'Monday, January 11: 0 words' })).toBeOnTheScreen();
});

/** Adds an industry on another device, and makes its download fail. Returns the pattern of My Page's notice. */
async function addUnavailableIndustry(app) {
  const { industries } = app.server.handlers['GET /industries']();
  const otherIndustry = industries.find(
    ({ id, parentId, wordCount }) => parentId && wordCount && id !== hotels.industryId,
  );
  app.server.settings = { ...app.server.settings, selectedIndustryIds: [hotels.industryId, otherIndustry.id] };
  delete app.server.handlers['GET /content'];
  await app.setAppState('background');
  await app.setAppState('active');
  return new RegExp(`The ${otherIndustry.nameEn} words couldn’t be loaded`);
}

test('an industry that could not be downloaded is named as missing from the ring', async () => {
  const noticePattern = await addUnavailableIndustry(await openMyPage());
  expect(await screen.findByText(noticePattern)).toBeOnTheScreen();
});

describe('the preload', () => {
  const PRELOAD_DURATION_MS = 1000;

  test('renders the charts hidden while Home is shown', async () => {
    await renderApp({ server: createServer({ rows: { events } }) });
    await advanceTimers(PRELOAD_DURATION_MS);
    expect(screen.getByLabelText('Words studied, Total 40 words', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('does not leave the charts stale when the tab opens', async () => {
    const { advanceClock } = await renderApp({ server: createServer({ rows: { events } }) });
    await advanceTimers(PRELOAD_DURATION_MS);
    await advanceClock(6 * 24 * 3_600_000);
    await pressControl('tab', 'My Page');
    expect(screen.getByRole('heading', { name: 'Words studied, Total 0 words' })).toBeOnTheScreen();
  });

  test('announces no notice to a screen reader', async () => {
    const noticePattern = await addUnavailableIndustry(await renderApp());
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await advanceTimers(PRELOAD_DURATION_MS);
    await advanceTimers(SETTLE_DURATION_MS);
    expect(announce).not.toHaveBeenCalledWith(expect.stringMatching(noticePattern));
  });
});
