import { openTab, pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

async function openConversationTab(page, t, learner) {
  await signIn(page, learner);
  await openTab(page, t('tabs.Conversation'));
}

defineScreenshots('Dialogue', async ({ page, t, captureScreen }) => {
  const learner = await createLearner({ industryNames: ['Hotels', 'Dining'] });
  const [dialogue] = learner.content.dialogues;
  await openConversationTab(page, t, learner);
  await page.getByRole('button', { name: dialogue.title }).click();
  await captureScreen('dialogue');

  await page.getByRole('radio', { name: t('dialogues:modes.repeat') }).click();
  await pressButton(page, t('dialogues:controls.next'));
  await pressButton(page, t('dialogues:controls.play'));
  await page.getByText(t('dialogues:status.repeating')).waitFor({ timeout: 30_000 });
  await captureScreen('dialogue-repeat');

  await page.getByRole('radio', { name: t('dialogues:modes.rolePlay') }).click();
  await pressButton(page, t('dialogues:controls.play'));
  await captureScreen('dialogue-role-play');

  for (let index = 0; index < dialogue.lines.length; index += 1) await pressButton(page, t('dialogues:controls.next'));
  await captureScreen('dialogue-finished');

  await pressButton(page, t('actions.done'));
  await captureScreen('dialogue-list');
});

defineScreenshots('Dialogue without downloads', async ({ page, t, captureScreen }) => {
  const learner = await createLearner({ industryNames: ['Hotels', 'Dining'] });
  const [dialogue] = learner.content.dialogues;
  const isUnavailable = ({ pathname, search }) =>
    pathname.startsWith('/media/') || (pathname === '/content' && !search.includes(dialogue.industryId));
  await page.route(isUnavailable, (route) => route.abort());
  await openConversationTab(page, t, learner);
  await page.getByRole('button', { name: dialogue.title }).click();
  await pressButton(page, t('dialogues:controls.play'));
  await captureScreen('dialogue-no-audio');

  await pressButton(page, t('actions.back'));
  await page.getByRole('radio', { name: /Dining|飲食/ }).click();
  await captureScreen('dialogue-list-retry');
});
