import { advanceClock, expect, openTab, pressButton, setForeground, signIn, test } from '../support/devices';
import { createLearner } from '../support/learners';

async function openFirstDialogue(page) {
  const learner = await createLearner();
  const [dialogue] = learner.content.dialogues;
  await signIn(page, learner);
  await openTab(page, 'Conversation');
  await page.getByRole('button', { name: dialogue.title }).click();
  return { learner, dialogue };
}

test('listening plays the audio of the server to the end and follows the current line', async ({ page }) => {
  const { dialogue } = await openFirstDialogue(page);
  const currentLine = page.getByRole('group', { name: /current$/ });
  for (let index = 2; index < dialogue.lines.length; index += 1) await pressButton(page, 'Next line');

  await pressButton(page, 'Play');
  await expect(currentLine).toContainText(dialogue.lines.at(-1).textEn, { timeout: 30_000 });
  await expect(currentLine).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('heading', { name: 'Well done!' })).toBeInViewport({ timeout: 30_000 });

  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: dialogue.title })).toContainText('Practised');
});

test('the background pauses a dialogue and is excluded from its recorded time', async ({ page }) => {
  const { learner, dialogue } = await openFirstDialogue(page);
  await pressButton(page, 'Play');
  await advanceClock(page, 120_000);
  await setForeground(page, false);
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await advanceClock(page, 1_200_000);
  await setForeground(page, true);
  await advanceClock(page, 60_000);
  await pressButton(page, 'Back');

  const getEvent = async () => (await learner.syncData()).events.find(({ sourceId }) => sourceId === dialogue.id);
  await expect.poll(async () => (await getEvent())?.durationSec ?? 0).toBeGreaterThanOrEqual(180);
  expect((await getEvent()).durationSec).toBeLessThan(1200);
});
