import { createProgress } from '../phases';
import { addAnswer, advanceSession, createSession, getSessionPosition } from '../studySession';
import { buildWord } from './studyFixtures';

/** Runs a session to its end. Each of `wrongIds` is answered wrongly once per occurrence. */
function runSession(ids, { wrongIds = '', skippedIds = '', step = 1, isRequeueEnabled = true } = {}) {
  const buildQuestion = (word) =>
    skippedIds.includes(word.id) ? null : { word, step, progress: createProgress(word.id), choices: [] };
  const words = [...ids].map((id) => buildWord(id));
  const wordNumbers = [];
  let askedIds = '';
  let remainingWrongIds = wrongIds;
  let session = createSession(words, isRequeueEnabled, buildQuestion);
  while (session.question) {
    const { word, progress } = session.question;
    const answer = { response: '', isCorrect: !remainingWrongIds.includes(word.id), progress };
    askedIds += word.id;
    remainingWrongIds = remainingWrongIds.replace(word.id, '');
    wordNumbers.push(getSessionPosition(session).wordNumber);
    session = advanceSession(addAnswer(session, session.question, answer), buildQuestion);
  }
  return { askedIds, wordNumbers, session };
}

test('each word is asked once', () => {
  expect(runSession('ABCD').askedIds).toBe('ABCD');
});

test.each([1, 2])('a wrong answer in Step %i requeues the word as the third item after it', (step) => {
  expect(runSession('ABCD', { wrongIds: 'A', step }).askedIds).toBe('ABCAD');
});

test('a wrong answer requeues the word last when fewer remain', () => {
  expect(runSession('ABCD', { wrongIds: 'CC' }).askedIds).toBe('ABCDCC');
});

test('Step 3 never requeues', () => {
  expect(runSession('ABCD', { wrongIds: 'A', step: 3 }).askedIds).toBe('ABCD');
});

test('a session without requeue asks a wrong word once', () => {
  expect(runSession('ABCD', { wrongIds: 'A', isRequeueEnabled: false }).askedIds).toBe('ABCD');
});

test('a word that cannot be asked is skipped', () => {
  expect(runSession('ABCD', { skippedIds: 'AD' }).askedIds).toBe('BC');
});

test('the word number pauses on a requeue and ends at the word count', () => {
  expect(runSession('ABCD', { wrongIds: 'A' }).wordNumbers).toEqual([1, 1, 2, 3, 4]);
});

test('a requeued word has one result and two answers', () => {
  const { session } = runSession('A', { wrongIds: 'A' });
  expect(session).toMatchObject({ answerCount: 2, correctCount: 1 });
  expect(Object.keys(session.resultsByWordId)).toEqual(['A']);
});
