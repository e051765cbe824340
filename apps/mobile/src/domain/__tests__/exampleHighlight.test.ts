import { findFormRange } from '../exampleHighlight';

function findForm(sentence, forms) {
  const range = findFormRange(sentence, forms);
  return range && sentence.slice(range.start, range.end);
}

test('an inflected form is found in any letter case', () => {
  expect(findForm('Deposits are refundable.', ['deposit', 'deposits'])).toBe('Deposits');
});

test('a form inside a longer word is not a match', () => {
  expect(findForm('The accurate figure is here.', ['rate'])).toBeNull();
});

test('a curly apostrophe matches a straight one', () => {
  expect(findForm('Ask for the chef’s special today.', ["chef's special"])).toBe('chef’s special');
});
