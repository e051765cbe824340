import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { START_TIME } from '@genba/dev/testing/storeServices';
import { screen } from '@testing-library/react-native';

import { createProgress } from '../../../domain/phases';
import { formatTimestamp } from '../../../domain/time';
import { ENTRY_DURATION_MS } from '../../../hooks/useIsEntering';

export const { words } = hotels;
export const STEP_2_FIELDS = { phase: 'studying', step1Streak: 3 };
export const WAITING_FIELDS = { ...STEP_2_FIELDS, step2Correct: 1, lastStep2At: formatTimestamp(START_TIME) };
export const STEP_3_FIELDS = { phase: 'memorised' };

/** A server on which only the first `progressFields.length` words are studied, each with its fields. */
export function createStudyServer(progressFields, settings = {}) {
  const progress = progressFields.map((fields, index) => ({ ...createProgress(words[index].id), ...fields }));
  const excludedWordIds = words.slice(progressFields.length).map((word) => word.id);
  return createServer({ rows: { progress }, settings: { excludedWordIds, ...settings } });
}

/** Applies `editWords` to the words of every content response. */
export function editServerWords(server, editWords) {
  server.handlers['GET /content'] = ({ params }) => {
    const content = server.getContent({ industryId: params.industryId });
    return { ...content, words: editWords(content.words) };
  };
  return server;
}

export function waitForEntry() {
  return advanceTimers(ENTRY_DURATION_MS);
}

export async function renderSetup(server, options = {}) {
  const app = await renderApp({ server, ...options });
  // The audio prefetch runs meanwhile.
  await waitForEntry();
  await pressButton('Study Hotels');
  return app;
}

export async function renderSession(server, options = {}) {
  const app = await renderSetup(server, options);
  await pressButton('Start');
  await waitForEntry();
  return app;
}

export async function leaveFeedback() {
  await pressButton(/^(Next|See results)$/);
  await waitForEntry();
}

export async function answerCorrectly(word) {
  await pressButton(word.meaningsJa[0]);
  await leaveFeedback();
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function queryHome() {
  return screen.queryByRole('button', { name: 'Study Hotels' });
}
