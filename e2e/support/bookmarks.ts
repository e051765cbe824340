import { buildBookmark } from '@genba/mobile/domain/bookmarks';

const SWIPE_DISTANCE = 130;
const SWIPE_STEP_COUNT = 8;

/** Stores one bookmark of each source type and one of a removed article, and returns them in list order. */
export async function storeBookmarks({ content, syncData }) {
  const [word] = content.words;
  const [dialogue] = content.dialogues;
  const [article] = content.articles;
  const line = dialogue.lines.at(-2);
  const articleSource = { sourceType: 'article', sourceId: article.id, sourceTitle: article.title };
  const newestTime = Date.now() - 60_000;
  const bookmarks = [
    {
      kind: 'word',
      text: word.headword,
      meaning: word.meaningsJa.join('、'),
      sourceType: 'word',
      sourceId: word.id,
      sourceTitle: 'ホテル · 予約',
    },
    { kind: 'phrase', text: article.body.split(/[.,]/)[0], ...articleSource },
    {
      kind: 'phrase',
      text: line.textEn,
      meaning: line.textJa,
      sourceType: 'dialogue',
      sourceId: dialogue.id,
      sourceTitle: dialogue.title,
    },
    { kind: 'phrase', text: 'gone for good', ...articleSource, sourceId: crypto.randomUUID() },
  ].map((draft, index) => buildBookmark({ industryId: word.industryId, ...draft }, undefined, newestTime - index));
  await syncData({ bookmarks });
  return bookmarks;
}

/** Playwright's touchscreen can only tap, so the drag is sent as CDP touch events. */
export async function swipeLeft(page, locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.8 - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
