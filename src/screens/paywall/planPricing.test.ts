import { computeYearlySavingPercent, formatPricePerMonth } from './planPricing';

function createPlan(id, price, currencyCode = 'USD') {
  return { id, price, currencyCode, displayPrice: '' };
}

test.each([
  [49.99, 40],
  [49.6, 40],
  [99.99, 0],
])('a yearly price of %d against 6.99 a month saves %d percent', (yearlyPrice, expected) => {
  const plans = [createPlan('yearly', yearlyPrice), createPlan('monthly', 6.99)];
  expect(computeYearlySavingPercent(plans)).toBe(expected);
});

test('there is no saving without a monthly plan', () => {
  expect(computeYearlySavingPercent([createPlan('yearly', 49.99)])).toBe(0);
});

test('the price per month uses the currency of the store', () => {
  expect(formatPricePerMonth(createPlan('yearly', 7800, 'JPY'))).toBe('¥650');
});
