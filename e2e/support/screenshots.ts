import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { createI18n } from '@genba/mobile/i18n/i18n';

import { expect, test } from './devices';
import { REPOSITORY_DIRECTORY } from './environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const SETTLE_DURATION_MS = 750;

const VARIANTS = [
  { name: 'ja-light', language: 'ja', colorScheme: 'light', width: 390, height: 844 },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'ja-dark-320', language: 'ja', colorScheme: 'dark', width: 320, height: 568 },
  { name: 'en-light-430', language: 'en', colorScheme: 'light', width: 430, height: 932 },
  { name: 'en-light-320', language: 'en', colorScheme: 'light', width: 320, height: 568 },
  { name: 'ja-large-text', language: 'ja', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
];

async function findSeriousViolations(page) {
  // The preview's document is not the product: a phone has no page title or viewport tag.
  const { violations } = await new AxeBuilder({ page }).disableRules(['document-title', 'meta-viewport']).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Runs `visitScreens` once per variant. It receives `t`, the variant's translate function, and
 * `captureScreen(name)`, which saves `screenshots/<name>.<variant>.png` and checks accessibility.
 */
export function defineScreenshots(title, visitScreens) {
  for (const { name: variantName, language, colorScheme, width, height, fontScale = 1 } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ locale: language, colorScheme, viewport: { width, height }, deviceScaleFactor: 2 });
      test(title, async ({ page, context, openDevice }) => {
        await emulateSafeArea(page, height);
        if (fontScale !== 1) await context.addInitScript(emulateFontScale, fontScale);
        async function captureScreen(name) {
          await page.waitForTimeout(SETTLE_DURATION_MS);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`) });
          expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
        }
        await visitScreens({ page, context, openDevice, captureScreen, t: createI18n(language).t });
      });
    });
  }
}

/** Short phones have a status bar only; the others have a notch and a home indicator. */
async function emulateSafeArea(page, height) {
  const insets = height < 700 ? { top: 20 } : { top: 47, bottom: 34 };
  await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** A browser has no system font scale, so this scales each text up to its `maxFontSizeMultiplier`, as a phone does. */
function emulateFontScale(fontScale) {
  if (location.protocol !== 'http:') return;
  localStorage.setItem(
    'dev/settings',
    JSON.stringify({ ...JSON.parse(localStorage.getItem('dev/settings')), fontScale }),
  );

  // react-native-web leaves the prop out of the DOM, so it is read from the element's React fiber.
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale;
  }

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
    const pending = elements.filter((element) => !scaledElements.has(element));
    const metrics = pending
      .map((element) => getComputedStyle(element))
      .map(({ fontSize, lineHeight }) => [parseFloat(fontSize), parseFloat(lineHeight)]);
    pending.forEach((element, index) => {
      const [fontSize, lineHeight] = metrics[index];
      const scale = Math.min(fontScale, getMaxScale(element));
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    });
  }).observe(document, { childList: true, subtree: true });
}
