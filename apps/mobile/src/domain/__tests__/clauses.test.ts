import fc from 'fast-check';

import { findClause, getPhraseText } from '../clauses';
import { isInRange, splitTokens } from '../tokenizer';

test.each([
  ['a comma ends a clause', 'If it stays empty, the income is gone.', 'stays', 'If it stays empty'],
  ['a full stop starts one', 'It rained. Guests stayed in. We cooked.', 'stayed', 'Guests stayed in'],
  ['a dash ends one', 'Rates rose again—and fees did too.', 'fees', 'and fees did too'],
  ['brackets enclose one', 'The fee (paid in cash) is small.', 'cash', 'paid in cash'],
  ['quotes are left out', 'She smiled and said, “Enjoy your stay.”', 'your', 'Enjoy your stay'],
  ['a title is not a sentence end', 'We asked Ms. Mori to help.', 'help', 'We asked Ms. Mori to help'],
  ['an abbreviation and a unit stay', 'Sadly for us, U.S. Steel fell 3.5%.', 'fell', 'U.S. Steel fell 3.5%'],
  ['a numeric range stays', 'We open 9–5 on weekdays.', 'open', 'We open 9–5 on weekdays'],
  ['a short opening joins the next clause', 'First, look up and smile.', 'first', 'First, look up and smile'],
  ['a short ending joins the previous one', 'Show it on paper, too. Then wait.', 'too', 'Show it on paper, too'],
  ['a short sentence stands alone', 'She waits for a call. Nobody has. She acts.', 'has', 'Nobody has'],
])('%s', (_name, text, pressedForm, expectedText) => {
  const tokens = splitTokens(text);
  const index = tokens.findIndex(({ lookupForm }) => lookupForm === pressedForm);
  expect(getPhraseText(tokens, findClause(tokens, index))).toBe(expectedText);
});

test('a clause contains the pressed token, and its text is part of the paragraph', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aB  .,(—”') });
  fc.assert(
    fc.property(textArbitrary, (text) =>
      splitTokens(text).every((_token, index, tokens) => {
        const clause = findClause(tokens, index);
        return isInRange(index, clause) && text.includes(getPhraseText(tokens, clause));
      }),
    ),
  );
});
