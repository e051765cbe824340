import { getSavingPercent } from '../plans';

const yearly = { period: 'year', amount: 5800 };
const monthly = { period: 'month', amount: 780 };

test.each([
  ['the yearly plan, rounded down', { ...yearly, amount: 5720 }, 38],
  ['a yearly plan at exactly half the price', { ...yearly, amount: 4680 }, 50],
  ['a yearly plan that costs more than 12 months', { ...yearly, amount: 9999 }, 0],
])('the saving of %s', (_name, plan, expectedPercent) => {
  expect(getSavingPercent(plan, [plan, monthly])).toBe(expectedPercent);
});

test('a plan that is sold alone saves nothing', () => {
  expect(getSavingPercent(yearly, [yearly])).toBe(0);
});
