import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { BACK_OFFICE_URL, DESKTOP_VIEWPORT, openBackOffice, signInAsEditor } from '../support/backOffice';
import { expect, test } from '../support/devices';
import { REPOSITORY_DIRECTORY } from '../support/environment';
import { createLearner } from '../support/learners';

const VARIANTS = [
  { name: 'ja-light', language: 'ja', colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
  { name: 'ja-light-390', language: 'ja', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

for (const { name: variantName, language, colorScheme, viewport } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ colorScheme, viewport, hasTouch: false });

    test('back office', async ({ page }) => {
      test.slow();
      page.on('dialog', (dialog) => dialog.accept());

      async function capturePage(name) {
        await page.waitForLoadState();
        await page.screenshot({
          path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `back-office-${name}.${variantName}.png`),
        });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ preload: false }).analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
        expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
        const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
        expect.soft(pageWidth, `width of ${name}`).toBeLessThanOrEqual(viewport.width);
      }

      const { content } = await createLearner();
      const [unit] = content.units;
      const wordPath = `words/${content.words[0].id}`;
      const pathsByName = {
        overview: '',
        industries: 'industries',
        industry: `industries/${unit.industryId}`,
        units: `units?industry_id=${unit.industryId}`,
        unit: `units/${unit.id}`,
        words: `words?industry_id=${unit.industryId}&unit_id=${unit.id}`,
        'words-empty': 'words?search=zzzz',
        word: wordPath,
        'word-audio': `${wordPath}#tts_text`,
        dialogues: `dialogues?industry_id=${unit.industryId}`,
        dialogue: `dialogues/${content.dialogues[0].id}`,
        articles: `articles?industry_id=${unit.industryId}`,
        article: `articles/${content.articles[0].id}`,
        'article-preview': `articles/${content.articles[0].id}#preview`,
        dictionary: 'dictionary?search=bank',
        'dictionary-entry': 'dictionary/new?headword=glamping',
        problems: 'problems',
        'not-found': 'words/unknown',
      };

      await openBackOffice(page, language);
      await capturePage('sign-in');
      await signInAsEditor(page);
      for (const [name, pagePath] of Object.entries(pathsByName)) {
        await page.goto(`${BACK_OFFICE_URL}/${pagePath}`);
        await capturePage(name);
      }

      const saveButton = page.getByRole('button', { name: /^(Save|保存)$/ });
      await page.goto(`${BACK_OFFICE_URL}/words/new`);
      await saveButton.click();
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePage('word-errors');

      // An outdated version shows the conflict page without changing content that other screenshots show.
      await page.goto(`${BACK_OFFICE_URL}/${wordPath}`);
      await page.locator('[name=version]').evaluate((input: HTMLInputElement) => (input.value = 'outdated'));
      await page.locator('#example_ja').fill('ご予約はございますか。');
      await saveButton.click();
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePage('conflict');
    });
  });
}
