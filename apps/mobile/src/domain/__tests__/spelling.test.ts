import { buildSpellingHint, compareSpelling, isSpellingCorrect } from '../spelling';

function markDifferences(segments) {
  return segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join('');
}

test.each([
  [' Invoice ', 'invoice'],
  ['ｉｎｖｏｉｃｅ', 'invoice'],
  ['shareholders’ equity', "shareholders' equity"],
  ['cafe', 'café'],
  ['check–in', 'check-in'],
  ['checkーin', 'check-in'],
  ['in\u200bvoice', 'invoice'],
  ['front \u3000desk', 'front desk'],
])('%j is a correct spelling of %j', (response, headword) => {
  expect(isSpellingCorrect(response, headword)).toBe(true);
});

test.each([
  ['invoise', 'invoice'],
  ['checkin', 'check-in'],
  ['check in', 'check-in'],
  ['invoices', 'invoice'],
  ['', 'invoice'],
])('%j is a wrong spelling of %j', (response, headword) => {
  expect(isSpellingCorrect(response, headword)).toBe(false);
});

test('the letters that differ are marked in both spellings', () => {
  const { expectedSegments, typedSegments } = compareSpelling('invoise', 'invoice');
  expect([expectedSegments, typedSegments].map(markDifferences)).toEqual(['invoi[c]e', 'invoi[s]e']);
});

test('case and accents are kept in the headword and are not marked', () => {
  expect(markDifferences(compareSpelling('cafe late', 'Café latte').expectedSegments)).toBe('Café lat[t]e');
});

test.each([
  ['invoce', 'missingLetter'],
  ['invoicee', 'extraLetter'],
  ['invoise', 'wrongLetter'],
  ['invioce', null],
  ['bill', null],
])('nearMiss of %j is %j', (response, expected) => {
  expect(compareSpelling(response, 'invoice').nearMiss).toBe(expected);
});

test('the hint shows the first letter, the punctuation and the length', () => {
  expect(buildSpellingHint('check-in')).toEqual({ firstLetter: 'c', mask: 'c____-__', letterCount: 7 });
});
