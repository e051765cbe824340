import { storeBookmarks, swipeLeft } from '../support/bookmarks';
import { openTab, pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Bookmarks', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  await signIn(page, learner);
  await openTab(page, t('tabs.Bookmarks'));
  await captureScreen('bookmarks-empty');

  const [word, phrase] = await storeBookmarks(learner);
  await page.reload();
  await openTab(page, t('tabs.Bookmarks'));
  await pressButton(page, t('bookmarks:note.add', { text: word.text }));
  await page.getByRole('textbox').fill('団体予約のメールで使う');
  await captureScreen('bookmark-note');

  await pressButton(page, t('actions.done'));
  await swipeLeft(page, page.getByText(phrase.text, { exact: true }));
  await captureScreen('bookmarks');

  await pressButton(page, t('bookmarks:delete'));
  await captureScreen('bookmarks-undo');

  await pressButton(page, t('bookmarks:search'));
  await page.getByRole('searchbox').fill('invoice');
  await captureScreen('bookmarks-no-match');
});
