import { pressButton } from '../support/devices';
import { createCredentials } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Welcome and Industry Picker', async ({ page, context, t, captureScreen }) => {
  const { email, password } = createCredentials();
  await page.goto('/');
  await page.getByLabel(t('auth:email')).waitFor();
  await captureScreen('welcome');

  await page.getByRole('radio', { name: t('auth:signUp') }).click();
  await pressButton(page, t('auth:createAccount'));
  await captureScreen('welcome-invalid');

  await page.getByLabel(t('auth:email')).fill(email);
  await page.getByLabel(t('auth:password'), { exact: true }).fill(password);
  await pressButton(page, t('auth:createAccount'));
  await page.getByRole('checkbox', { name: /Dining/ }).click();
  await page.getByRole('checkbox', { name: /Hotels/ }).click();
  await captureScreen('industry-picker');

  await page.getByRole('searchbox').fill('宇宙');
  await captureScreen('industry-picker-empty');

  await context.setOffline(true);
  await pressButton(page, t('industries:start', { count: 2 }));
  await captureScreen('home-retry');
});

defineScreenshots('Password reset', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await page.getByLabel(t('auth:email')).fill(createCredentials().email);
  await pressButton(page, t('auth:forgotPassword'));
  await captureScreen('password-reset-request');

  await pressButton(page, t('auth:reset.sendCode'));
  await page.getByLabel(t('auth:reset.code')).waitFor();
  await captureScreen('password-reset-confirm');
});
