import { openTab } from './devices';

/** Opens Settings from any tab, in either language. */
export async function openSettings(page) {
  await openTab(page, /^(My Page|マイページ)$/);
  await page.getByRole('button', { name: /^(Settings|設定)$/ }).click();
}
