import { BACK_OFFICE_URL, DESKTOP_VIEWPORT, openBackOffice, signInAsEditor } from '../support/backOffice';
import { expect, expectPhaseCounts, openTab, pressButton, signIn, test } from '../support/devices';
import { buildProgress, createLearner } from '../support/learners';

// These tests change content, so they use an industry that no other test reads.
const INDUSTRY_NAME = 'Publishing';

async function openEditorPage(openDevice) {
  const page = await openDevice({ viewport: DESKTOP_VIEWPORT, hasTouch: false });
  await openBackOffice(page, 'en');
  await signInAsEditor(page);
  return page;
}

async function openFilteredList(page, sectionName) {
  await page.getByRole('navigation', { name: 'Main menu' }).getByRole('link', { name: sectionName }).click();
  await page.getByLabel('Industry').selectOption({ label: INDUSTRY_NAME });
  await pressButton(page, 'Search');
  await page.waitForURL(/industry_id=/);
}

async function openWord(page, headword) {
  await openFilteredList(page, 'Words');
  await page.getByRole('link', { name: headword, exact: true }).click();
}

async function saveForm(page) {
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
}

test('an import, an edit, a removal and a new article reach an open app', async ({ page, openDevice }) => {
  test.slow();
  const learner = await createLearner({ industryNames: [INDUSTRY_NAME] });
  const { units, words } = learner.content;
  const [editedWord, removedWord] = words;
  await learner.syncData({ progress: [buildProgress(removedWord, { phase: 'memorised' })] });
  await signIn(page, learner);
  await expectPhaseCounts(page, INDUSTRY_NAME, { Unstudied: words.length - 1, Memorised: 1 });
  let reloadCount = 0;
  page.on('load', () => (reloadCount += 1));
  const editorPage = await openEditorPage(openDevice);

  await test.step('import a list', async () => {
    const rows = [
      'ユニット,英単語,意味',
      `${units[0].title},bellyband,本の帯紙`,
      `${units[0].title},deckle edge,耳付きの小口`,
    ];
    await openFilteredList(editorPage, 'Words');
    await editorPage.getByRole('link', { name: 'Import' }).click();
    await editorPage
      .getByLabel('Word list (Excel, CSV or TSV)')
      .setInputFiles({ name: 'words.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) });
    await pressButton(editorPage, 'Preview changes');
    await pressButton(editorPage, 'Import');

    await expectPhaseCounts(page, INDUSTRY_NAME, { Unstudied: words.length + 1, Memorised: 1 });
  });

  await test.step('remove a word', async () => {
    await openWord(editorPage, removedWord.headword);
    await editorPage.getByText('Remove', { exact: true }).click();
    await pressButton(editorPage, 'Yes, remove it');

    await expectPhaseCounts(page, INDUSTRY_NAME, { Unstudied: words.length + 1, Memorised: 0 });
  });

  await test.step('edit a word', async () => {
    await pressButton(page, units[0].title);
    await openWord(editorPage, editedWord.headword);
    await editorPage.getByLabel('Meanings').fill('<b>手書きの原稿</b>');
    await saveForm(editorPage);

    await expect(page.getByText('<b>手書きの原稿</b>')).toBeVisible();
    await expect(page.getByText(removedWord.headword, { exact: true })).toBeHidden();
    await pressButton(page, 'Back');
  });

  await test.step('publish an article', async () => {
    await openTab(page, 'Reading');
    await openFilteredList(editorPage, 'Articles');
    await editorPage.getByRole('link', { name: 'New article' }).click();
    await editorPage.getByLabel('Title in English').fill('Why Books Wear Belts');
    await editorPage.getByLabel('Title in Japanese').fill('本に帯がある理由');
    await editorPage.getByLabel('Level').selectOption('1');
    await editorPage.getByRole('textbox', { name: 'Text' }).fill('A bellyband sells the book.\nIt is cheap to change.');
    await pressButton(editorPage, 'Preview');
    await expect(editorPage.getByRole('region', { name: 'Preview' })).toContainText('10 words');
    await saveForm(editorPage);

    await expect(page.getByText('Why Books Wear Belts')).toBeVisible();
  });

  await test.step('restore the word, whose progress was kept', async () => {
    await openTab(page, 'Words');
    await editorPage.goto(`${BACK_OFFICE_URL}/words/${removedWord.id}`);
    await pressButton(editorPage, 'Restore');

    await expectPhaseCounts(page, INDUSTRY_NAME, { Unstudied: words.length + 1, Memorised: 1 });
  });

  expect(reloadCount).toBe(0);
});

test('Enter in a dialogue saves it with the added line, whose clip then plays', async ({ openDevice }) => {
  const page = await openEditorPage(openDevice);
  await openFilteredList(page, 'Dialogues');
  await page.getByRole('table').getByRole('link').last().click();
  await pressButton(page, 'Add a line');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  const line = page.getByRole('region', { name: /^Line \d+$/ }).last();
  await line.getByLabel('English').fill('See you at the book fair.');
  await line.getByLabel('Japanese').fill('ブックフェアで会いましょう。');

  await line.getByLabel('Speaker').press('Enter');

  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
  await expect(line.getByLabel('English')).toHaveValue('See you at the book fair.');
  const durationSeconds = await line.locator('audio').evaluate(async (audio: HTMLAudioElement) => {
    await audio.play();
    return audio.duration;
  });
  expect(durationSeconds).toBeGreaterThan(0);
});
