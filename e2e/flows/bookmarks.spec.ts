import { storeBookmarks, swipeLeft } from '../support/bookmarks';
import { expect, openTab, pressButton, signIn, test } from '../support/devices';
import { createLearner } from '../support/learners';

async function openBookmarks(page, learner) {
  await signIn(page, learner);
  await openTab(page, 'Bookmarks');
}

async function deleteBySwipe(page, row) {
  await swipeLeft(page, row);
  await pressButton(page, 'Delete');
  await expect(row).toBeHidden();
}

test('a swipe deletes a bookmark, and Undo brings it back', async ({ page }) => {
  const learner = await createLearner();
  const [, phrase] = await storeBookmarks(learner);
  await openBookmarks(page, learner);
  const row = page.getByText(phrase.text, { exact: true });

  await deleteBySwipe(page, row);
  await pressButton(page, 'Undo');
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a note and a deletion reach a second device', async ({ page, openDevice }) => {
  const learner = await createLearner();
  const [word, phrase] = await storeBookmarks(learner);
  await openBookmarks(page, learner);
  const secondPage = await openDevice();
  await openBookmarks(secondPage, learner);
  await expect(secondPage.getByText(phrase.text, { exact: true })).toBeVisible();

  await pressButton(page, `Add a note: ${word.text}`);
  await page.getByRole('textbox', { name: 'Note' }).fill('For the group booking');
  await pressButton(page, 'Done');
  await deleteBySwipe(page, page.getByText(phrase.text, { exact: true }));
  await expect.poll(async () => (await learner.syncData()).bookmarks.some(({ deletedAt }) => deletedAt)).toBe(true);

  await secondPage.reload();
  await openTab(secondPage, 'Bookmarks');
  await expect(secondPage.getByText('For the group booking')).toBeVisible();
  await expect(secondPage.getByText(phrase.text, { exact: true })).toBeHidden();
});

test('a bookmark opens a dialogue of an industry that is not downloaded, scrolled to its line', async ({ page }) => {
  const learner = await createLearner();
  const { content } = await createLearner({ industryNames: ['Banking'] });
  const [, , line] = await storeBookmarks({ ...learner, content });
  await openBookmarks(page, learner);

  await page.getByText(line.text, { exact: true }).click();
  await expect(page.getByRole('group', { name: /current$/ }).getByText(line.text)).toBeInViewport({ ratio: 1 });
});
