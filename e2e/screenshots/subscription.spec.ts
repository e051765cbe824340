import { openTab, pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Paywall', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const lockedUnit = learner.content.units.find((unit) => unit.isLocked);
  const setStoreBehavior = (behavior) =>
    page.evaluate((name) => globalThis.genbaDev.billing.store.setBehavior(name), behavior);
  const scrollToTop = () =>
    page.getByText(t('paywall:productName')).evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await signIn(page, learner);

  await setStoreBehavior('unreachable');
  await page.getByRole('button', { name: lockedUnit.title }).click();
  await captureScreen('paywall-store-unreachable');

  await page.evaluate(() => {
    const { store } = globalThis.genbaDev.billing;
    store.setBehavior('succeed');
    store.getProducts = (productIds) =>
      new Promise((resolve) => {
        delete store.getProducts;
        globalThis.releaseProducts = () => resolve(store.getProducts(productIds));
      });
  });
  await pressButton(page, t('actions.retry'));
  await captureScreen('paywall-loading');

  await page.evaluate(() => globalThis.releaseProducts());
  await scrollToTop();
  await captureScreen('paywall');

  await page.getByRole('link', { name: t('paywall:section.manage') }).scrollIntoViewIfNeeded();
  await captureScreen('paywall-terms');

  await page.getByRole('radio').last().click();
  await scrollToTop();
  await pressButton(page, t('paywall:restore'));
  await captureScreen('paywall-nothing-to-restore');

  for (const [behavior, name] of Object.entries({ cancel: 'cancelled', refuse: 'refused', pend: 'pending' })) {
    await setStoreBehavior(behavior);
    await pressButton(page, t('paywall:subscribe'));
    await captureScreen(`paywall-${name}`);
  }

  await page.route('**/content?*', (route) => route.abort());
  await page.evaluate(() => globalThis.genbaDev.billing.store.approvePendingPurchase());
  await page.getByText(t('paywall:unlocking.failedMessage')).waitFor();
  await captureScreen('paywall-download-failed');

  await page.route('**/content?*', () => {});
  await pressButton(page, t('actions.retry'));
  await captureScreen('paywall-unlocking');
});

defineScreenshots('Subscription section', async ({ page, t, captureScreen }) => {
  async function restorePurchases(expectedMessage) {
    await pressButton(page, t('paywall:section.restore'));
    await page.getByText(expectedMessage).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }
  await signIn(page, await createLearner());
  await openTab(page, t('tabs.MyPage'));
  await pressButton(page, t('settings:title'));

  await restorePurchases(t('paywall:outcomes.noSubscription', { store: t('paywall:stores.apple') }));
  await captureScreen('subscription-free');

  await page.evaluate(() => globalThis.genbaDev.billing.store.addRestorablePurchase());
  await restorePurchases(t('paywall:outcomes.unlocked'));
  await captureScreen('subscription-restored');
});
