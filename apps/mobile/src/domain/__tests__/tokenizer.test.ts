import fc from 'fast-check';

import sharedCases from '../../../../../test-cases/tokens.json';
import { countTokens, joinTokens, splitTokens } from '../tokenizer';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'aZ9é旅 \n—–-.,’“&') });

test.each(sharedCases.cases)('$name', ({ text, tokens }) => {
  expect(splitTokens(text).map((token) => token.lookupForm)).toEqual(tokens);
});

test('the count is the number of tokens', () => {
  fc.assert(fc.property(textArbitrary, (text) => countTokens(text) === splitTokens(text).length));
});

test('joining the tokens restores the text', () => {
  fc.assert(fc.property(textArbitrary, (text) => countTokens(text) === 0 || joinTokens(splitTokens(text)) === text));
});
