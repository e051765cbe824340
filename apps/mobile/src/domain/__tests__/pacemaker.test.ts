import { getMsUntilNextToken, getPacemakerPosition, getRevealOffset } from '../pacemaker';

test('the position advances by the speed in each minute', () => {
  expect(getPacemakerPosition(10, 180_000, 200)).toBe(610);
});

test('the next tick is due when the position reaches the next token', () => {
  expect([3, 3.5].map((position) => getMsUntilNextToken(position, 120))).toEqual([500, 250]);
});

test.each([
  ['in view', 1400, null],
  ['near the bottom', 1800, 1550],
  ['above the viewport', 600, 350],
  ['at the start of the article', 100, 0],
])('scroll offset for a line %s', (_name, lineTop, expectedOffset) => {
  expect(getRevealOffset(lineTop, { offset: 1000, height: 1000 })).toBe(expectedOffset);
});
