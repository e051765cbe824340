import { estimateReadingMinutes, getLastWpmByArticleId, sortArticles } from '../readingList';

function buildEvent(day, readingSec) {
  const readingWords = readingSec && 600;
  return { kind: 'reading', sourceId: 'article', startedAt: `2027-01-0${day}T00:00:00Z`, readingWords, readingSec };
}

test.each([
  ['the latest reading', [buildEvent(2, 120), buildEvent(1, 180)], 300],
  ['the latest counted reading', [buildEvent(1, 180), buildEvent(2, 5)], 200],
  ['null when no reading counted', [buildEvent(1, 5)], null],
  ['absent when the article was never finished', [buildEvent(1, null)], undefined],
])('the last WPM is %s', (_name, events, expectedWpm) => {
  expect(getLastWpmByArticleId(events).get('article')).toBe(expectedWpm);
});

test('articles are sorted unread first, then easiest, then newest', () => {
  const articles = [
    { id: 'read', level: 1, publishedAt: '2027-01-01' },
    { id: 'hard', level: 4, publishedAt: '2027-01-03' },
    { id: 'old', level: 2, publishedAt: '2027-01-01' },
    { id: 'new', level: 2, publishedAt: '2027-01-02' },
  ];
  expect(sortArticles(articles, new Map([['read', 200]])).map(({ id }) => id)).toEqual(['new', 'old', 'hard', 'read']);
});

test.each([
  [600, null, 4],
  [600, 300, 2],
  [20, null, 1],
])('%d words at an average of %p WPM take %d minutes', (wordCount, averageWpm, expectedMinutes) => {
  expect(estimateReadingMinutes(wordCount, averageWpm)).toBe(expectedMinutes);
});
