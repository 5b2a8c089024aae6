import fc from 'fast-check';
import {priceItem} from '@domain/sending/price';
import {BAND_EDGE_CASES, buildContent, TARIFF} from '../support/sending';

fc.configureGlobal({seed: 20270108, numRuns: 1000});

const toCents = (eur: number) => Math.round(eur * 100);

const itemArbitrary = fc.record({
  productType: fc.constant('parcel'),
  sizeClass: fc.constantFrom('S', 'M', 'L'),
  weightGrams: fc.integer({min: 1, max: 30_000}),
  declaredValueEur: fc.nat(500_000).map(cents => cents / 100),
  codAmountEur: fc.nat(300_000).map(cents => cents / 100),
});

test.each(BAND_EDGE_CASES)(
  'a %s of %i g has the base price %d',
  (productType, weightGrams, expectedEur) => {
    expect(
      priceItem(TARIFF, buildContent({productType, weightGrams})).baseEur,
    ).toBe(expectedEur);
  },
);

test.each([
  [0, 0],
  [0.01, 0.5],
  [100, 0.5],
  [100.01, 1.2],
  [500, 1.2],
  [500.01, 2.4],
  [1000, 2.4],
  [1000.01, 6.9],
  [5000, 6.9],
])('insuring %d EUR costs %d EUR', (declaredValueEur, expectedEur) => {
  expect(priceItem(TARIFF, buildContent({declaredValueEur})).insuranceEur).toBe(
    expectedEur,
  );
});

test.each([
  [0, 0],
  [0.01, 1.1],
  [100, 1.1],
  [100.01, 1.7],
  [1000, 1.7],
  [1000.01, 3.3],
  [3000, 3.3],
])('cash on delivery of %d EUR costs %d EUR', (codAmountEur, expectedEur) => {
  expect(priceItem(TARIFF, buildContent({codAmountEur})).codFeeEur).toBe(
    expectedEur,
  );
});

test('the counter price is the sum of its parts, to the cent', () => {
  fc.assert(
    fc.property(itemArbitrary, item => {
      const quote = priceItem(TARIFF, item);
      const expectedCents =
        toCents(quote.baseEur) +
        toCents(quote.insuranceEur) +
        toCents(quote.codFeeEur);
      expect(quote.counterPriceEur).toBe(expectedCents / 100);
    }),
  );
});

test('the app price is the counter price less the discount, to the cent', () => {
  fc.assert(
    fc.property(itemArbitrary, item => {
      const quote = priceItem(TARIFF, item);
      expect(quote.priceEur).toBe((toCents(quote.counterPriceEur) - 80) / 100);
    }),
  );
});
