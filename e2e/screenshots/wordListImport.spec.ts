import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import testLogins from '../../dev/test-logins.json';
import { API_URL, REPOSITORY_DIRECTORY } from '../support/environment';
import { createLearner } from '../support/learners';

const VARIANTS = [
  { name: 'ja-light', language: 'ja', colorScheme: 'light', width: 1280 },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', width: 1280 },
  { name: 'ja-dark-390', language: 'ja', colorScheme: 'dark', width: 390 },
  { name: 'en-light-1024', language: 'en', colorScheme: 'light', width: 1024 },
] as const;

const VALID_LIST = `ユニット,英単語,品詞,意味,例文,例文の訳,担当
ライブの現場,venue,名詞,会場|ライブ会場,The venue opens at six.,会場は6時に開きます。,確認済み
ライブの現場,stage left,名詞,舞台の上手,Enter from stage left after the intro.,イントロの後、上手から入ってください。,
楽器の修理,restring,動詞,弦を張り替える,Can you restring this guitar by five?,5時までにこのギターの弦を張り替えられますか。,
楽器の修理,PU,名詞,ピックアップ（弦の振動を拾う部品）,,,`;
const INVALID_LIST = '英単語,品詞,意味\nrestring,動詞,\nfret,冠詞,フレット\ncapo,名詞,カポ\nCapo,名詞,カポタスト';
const UNRECOGNIZED_LIST = '表,裏\nrestring,弦を張り替える';

async function openImportPage(page, language) {
  const { content } = await createLearner();
  const industry = content.industries.find(({ nameEn }) => nameEn === 'Music');
  const { email, password } = testLogins.find(({ role }) => role === 'editor');
  await page.context().addCookies([{ name: 'genba_language', value: language, url: API_URL }]);
  await page.goto(`${API_URL}/admin/industries/${industry.id}/import`);
  await page.locator('[name=email]').fill(email);
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=password]').press('Enter');
  await page.waitForURL('**/import');
}

async function uploadList(page, text) {
  await page
    .locator('#file')
    .setInputFiles({ name: '音楽の単語.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await page.locator('main .button.primary').click();
}

for (const { name: variantName, language, colorScheme, width } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height: 860 } });

    test('Word list import', async ({ page }) => {
      async function capturePage(name) {
        await page.waitForLoadState();
        await page.screenshot({ path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.${variantName}.png`) });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
      }

      await openImportPage(page, language);
      await capturePage('import-upload');

      await uploadList(page, UNRECOGNIZED_LIST);
      await expect(page.getByRole('alert')).toContainText('表, 裏');
      await capturePage('import-unrecognized');

      await uploadList(page, INVALID_LIST);
      await expect(page.locator('.tab-errors strong')).toHaveText('4');
      await capturePage('import-errors');

      await page.locator('.page-header .button').click();
      await uploadList(page, VALID_LIST);
      for (const tab of ['changed', 'added', 'warnings', 'missing', 'unchanged']) {
        await page.locator(`.tab-${tab}`).click();
        await page.waitForURL(`**?tab=${tab}`);
        await capturePage(`import-${tab}`);
      }
    });
  });
}
