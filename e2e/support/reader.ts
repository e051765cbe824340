import { expect, openTab } from './devices';

/** A 600-word Hotels article. */
export const ARTICLE_TITLE = 'The Night the Hotel Was One Room Short';

/** Lists mount only the items near the viewport. */
export async function scrollUntilMounted(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    if ((await locator.count()) === 0) await page.mouse.wheel(0, height / 2);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [150] });
}

export async function openArticle(page, title = ARTICLE_TITLE) {
  await openTab(page, /Reading|リーディング/);
  const card = page.getByRole('button', { name: title });
  await scrollUntilMounted(page, card);
  await card.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** The first token of the article whose text, with its punctuation, is `text`. */
export function getToken(page, text) {
  const hasText = new RegExp(`^${text.replaceAll('.', '\\.')}$`);
  return page.getByRole('group').locator(':scope > *', { hasText }).first();
}

export function longPressToken(page, text) {
  return getToken(page, text).click({ delay: 700 });
}
