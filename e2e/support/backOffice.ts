import testLogins from '../../dev/test-logins.json';
import { expect } from './devices';
import { API_URL } from './environment';

export const BACK_OFFICE_URL = `${API_URL}/admin`;
export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

/** Opens the sign-in page in `language`, which is 'ja' or 'en'. */
export async function openBackOffice(page, language) {
  await page.goto(`${BACK_OFFICE_URL}/industries`);
  await page.getByRole('button', { name: language === 'ja' ? '日本語' : 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

export async function signInAsEditor(page) {
  const { email, password } = testLogins.find((login) => login.role === 'editor');
  await page.getByLabel(/^(E-mail address|メールアドレス)$/).fill(email);
  await page.getByLabel(/^(Password|パスワード)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^(Industries|業界)$/);
}
