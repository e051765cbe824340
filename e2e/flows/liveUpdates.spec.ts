import { expect, expectPhaseCounts, pressButton, setForeground, signIn, test } from '../support/devices';
import { buildProgress, createLearner } from '../support/learners';

/** Signs in and waits for the sync that follows `ready`, so that only a later message can explain a change. */
async function signInWithSocket(page, learner) {
  const catchUpResponse = page.waitForEvent('websocket').then(async (socket) => {
    await socket.waitForEvent('framereceived');
    return page.waitForResponse('**/sync');
  });
  await signIn(page, learner);
  await catchUpResponse;
}

async function buyPremium(page, lockedUnit) {
  await page.getByRole('button', { name: lockedUnit.title }).click();
  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('button', { name: 'Study this unit' })).toBeVisible();
}

test('an open device shows another device’s progress without a reload', async ({ page }) => {
  const learner = await createLearner();
  await signInWithSocket(page, learner);
  await expectPhaseCounts(page, 'Hotels', { Memorised: 0 });

  await learner.syncData({ progress: [buildProgress(learner.content.words[0], { phase: 'memorised' })] });

  await expectPhaseCounts(page, 'Hotels', { Memorised: 1 });
});

test('an open device unlocks after a purchase on another device', async ({ page, openDevice }) => {
  const learner = await createLearner();
  const lockedUnit = learner.content.units.find((unit) => unit.isLocked);
  const secondPage = await openDevice();
  await Promise.all([signIn(page, learner), signInWithSocket(secondPage, learner)]);
  await secondPage.getByRole('button', { name: lockedUnit.title }).click();
  await expect(secondPage.getByRole('button', { name: 'Subscribe' })).toBeVisible();

  await buyPremium(page, lockedUnit);

  await expect(secondPage.getByRole('button', { name: 'Study this unit' })).toBeVisible();
});

test('sync and purchase work with the WebSocket blocked', async ({ page }) => {
  const learner = await createLearner();
  let blockedSocketCount = 0;
  await page.routeWebSocket(/\/live$/, (socket) => {
    blockedSocketCount += 1;
    socket.close();
  });
  await signIn(page, learner);
  await expectPhaseCounts(page, 'Hotels', { Memorised: 0 });

  await setForeground(page, false);
  await learner.syncData({ progress: [buildProgress(learner.content.words[0], { phase: 'memorised' })] });
  await setForeground(page, true);

  await expectPhaseCounts(page, 'Hotels', { Memorised: 1 });
  await buyPremium(
    page,
    learner.content.units.find((unit) => unit.isLocked),
  );
  expect(blockedSocketCount).toBeGreaterThan(0);
});
