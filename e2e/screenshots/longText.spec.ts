import { openTab, pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { overrideContent } from '../support/requests';
import { defineScreenshots } from '../support/screenshots';

const LONG_ENGLISH = 'internationally standardized accommodation classification';
const LONG_JAPANESE = '国際的に標準化された宿泊施設の格付け基準に基づく総合評価制度';

function lengthenContent({ units, words, dialogues, articles }) {
  const [firstWord, ...otherWords] = words;
  const longWord = {
    ...firstWord,
    headword: LONG_ENGLISH,
    meaningsJa: [LONG_JAPANESE],
    exampleEn: `${firstWord.exampleEn} `.repeat(4),
    exampleJa: firstWord.exampleJa.repeat(4),
  };
  return {
    units: units.map((unit) => ({ ...unit, title: LONG_JAPANESE })),
    words: [longWord, ...otherWords],
    dialogues: dialogues.map((dialogue) => ({ ...dialogue, title: LONG_JAPANESE, scene: dialogue.scene.repeat(3) })),
    articles: articles.map((article) => ({
      ...article,
      title: `${LONG_ENGLISH} ${article.title}`,
      titleJa: LONG_JAPANESE,
    })),
  };
}

defineScreenshots('Very long text', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  await overrideContent(page, lengthenContent(learner.content));
  await signIn(page, learner);
  await page.getByRole('button', { name: LONG_JAPANESE }).first().click();
  await captureScreen('long-text-word-list');

  await page.getByRole('button', { name: LONG_ENGLISH }).click();
  await captureScreen('long-text-word-detail');
  await page.keyboard.press('Escape');

  await pressButton(page, t('words:list.studyUnit'));
  await captureScreen('long-text-study-setup');

  await pressButton(page, t('study:setup.start'));
  await captureScreen('long-text-question');

  await pressButton(page, LONG_JAPANESE);
  await captureScreen('long-text-feedback');

  await page.reload();
  await openTab(page, t('tabs.Reading'));
  await captureScreen('long-text-reading-list');

  await openTab(page, t('tabs.Conversation'));
  await captureScreen('long-text-dialogue-list');

  await page.getByRole('button', { name: LONG_JAPANESE }).first().click();
  await captureScreen('long-text-dialogue');
});
