import {
  advanceClock,
  expect,
  freezeMonotonicClock,
  openTab,
  pressButton,
  setForeground,
  signIn,
  test,
} from '../support/devices';
import { createLearner } from '../support/learners';
import { ARTICLE_TITLE, getToken, longPressToken, openArticle, scrollUntilMounted } from '../support/reader';

const MINUTE_MS = 60_000;

async function startReading(page) {
  const learner = await createLearner();
  await signIn(page, learner);
  await freezeMonotonicClock(page);
  await openArticle(page);
  return learner;
}

test('a free learner opens an article with no paywall, and reads its locked terms', async ({ page }) => {
  const { content } = await startReading(page);
  const { body } = content.articles.find(({ title }) => title === ARTICLE_TITLE);
  await expect(page.getByRole('group', { name: body.split('\n')[0] })).toBeVisible();
  expect(content.words.find(({ headword }) => headword === 'duty manager').isLocked).toBe(true);

  await getToken(page, 'duty').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'duty manager' })).toBeVisible();
  await expect(sheet.getByText('In Hotels', { exact: true })).toBeVisible();
});

test('600 words finished after 3 minutes give 200 WPM, without the time in the background', async ({ page }) => {
  const learner = await startReading(page);
  await advanceClock(page, 2 * MINUTE_MS);
  await setForeground(page, false);
  await advanceClock(page, 10 * MINUTE_MS);
  await setForeground(page, true);
  await advanceClock(page, MINUTE_MS);
  await pressButton(page, 'Finish');

  await expect(page.getByRole('img', { name: '200 WPM' })).toBeVisible();
  await expect(page.getByText('3:00')).toBeVisible();
  await expect
    .poll(async () => (await learner.syncData()).events)
    .toMatchObject([{ kind: 'reading', durationSec: 180, readingSec: 180, readingWords: 600 }]);
});

test('a bookmarked word appears in Bookmarks and reopens the article at that word', async ({ page }) => {
  await startReading(page);
  await scrollUntilMounted(page, getToken(page, 'annoyed,'));
  await getToken(page, 'annoyed,').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'Dictionary' })).toBeVisible();
  await pressButton(sheet, 'Bookmark');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');

  await openTab(page, 'Bookmarks');
  await page.getByText('annoyed', { exact: true }).click();
  await expect(getToken(page, 'annoyed,')).toBeInViewport();
  await expect(page.getByTestId('selection-highlight')).toBeInViewport();
});

test('a long press bookmarks the clause under the finger', async ({ page }) => {
  const learner = await startReading(page);
  await longPressToken(page, 'fewer');

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(async () => (await learner.syncData()).bookmarks)
    .toMatchObject([{ kind: 'phrase', text: 'It has two hundred reservations and one room fewer to offer' }]);
});

test('the pacemaker does not reflow the text, and keeps its line in view', async ({ page }) => {
  await startReading(page);
  const highlight = page.getByTestId('pacemaker-highlight');
  const listTokenBoxes = () =>
    page
      .getByRole('group')
      .first()
      .evaluate((paragraph) => [...paragraph.children].map((token) => [token.offsetLeft, token.offsetTop]));
  const expectedBoxes = await listTokenBoxes();

  await pressButton(page, 'Start pacemaker');
  await advanceClock(page, 1_500);
  await expect(highlight).toHaveText('hotel');
  expect(await listTokenBoxes()).toEqual(expectedBoxes);

  await advanceClock(page, 298_000);
  await expect(highlight).toHaveText('to.');
  await expect(highlight).toBeInViewport();
});
