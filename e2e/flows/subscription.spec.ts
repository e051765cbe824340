import { expect, openTab, pressButton, signIn, test } from '../support/devices';
import { callApi, createLearner } from '../support/learners';

test('a locked unit opens the Paywall, and opens itself after a purchase', async ({ page }) => {
  const learner = await createLearner();
  const lockedUnit = learner.content.units.find((unit) => unit.isLocked);
  await signIn(page, learner);

  await page.getByRole('button', { name: lockedUnit.title }).click();
  await expect(page.getByRole('radio', { name: /Yearly.*¥5,800/ })).toBeChecked();
  await pressButton(page, 'Subscribe');

  await expect(page.getByRole('radio', { name: lockedUnit.title })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Study this unit' })).toBeVisible();
  expect(Date.parse((await learner.syncData()).premiumUntil)).toBeGreaterThan(Date.now());
});

test('a locked word opens the Paywall, and is readable after a purchase', async ({ page }) => {
  const learner = await createLearner();
  const lockedWord = learner.content.words.find((word) => word.isLocked);
  await signIn(page, learner);
  await pressButton(page, 'Search words');
  await page.getByRole('searchbox').fill(lockedWord.headword);

  await page.getByText(lockedWord.headword, { exact: true }).click();
  await pressButton(page, 'Subscribe');

  await expect(page.getByText('Premium is active')).toBeVisible();
  const { words } = await callApi(`/content?industryId=${lockedWord.industryId}`, { token: learner.token });
  const { meaningsJa } = words.find(({ id }) => id === lockedWord.id);
  await expect(page.getByText(meaningsJa[0]).filter({ visible: true }).first()).toBeVisible();
});

test('a locked dialogue opens the Paywall, and opens itself after a purchase', async ({ page }) => {
  const learner = await createLearner();
  const lockedDialogue = learner.content.dialogues.find((dialogue) => dialogue.isLocked);
  await signIn(page, learner);
  await openTab(page, 'Conversation');

  await page.getByRole('button', { name: lockedDialogue.title }).click();
  await pressButton(page, 'Subscribe');

  await expect(page.getByText('Premium is active')).toBeVisible();
  const { dialogues } = await callApi(`/content?industryId=${lockedDialogue.industryId}`, { token: learner.token });
  const { lines } = dialogues.find(({ id }) => id === lockedDialogue.id);
  await expect(page.getByText(lines[0].textEn).filter({ visible: true })).toBeVisible();
});
