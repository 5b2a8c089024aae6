import {
  BAND_EDGE_CASES,
  buildContent,
  buildTariffWithDiscount,
  TARIFF,
} from '../support/sending';
import {expectError} from './support/backend';
import {setUpScenario} from './support/scenario';

const {operator, user} = setUpScenario();

test('quotePrice itemizes the price', async () => {
  expect(
    await user.call(
      'quotePrice',
      buildContent({declaredValueEur: 150, codAmountEur: 19.99}),
    ),
  ).toEqual({
    baseEur: 5.5,
    insuranceEur: 1.2,
    codFeeEur: 1.1,
    counterPriceEur: 7.8,
    discountEur: 0.8,
    priceEur: 7,
    tariffVersion: 1,
  });
});

test.each(BAND_EDGE_CASES)(
  'quotePrice gives a %s of %i g the base price %d',
  async (productType, weightGrams, baseEur) => {
    expect(
      await user.call('quotePrice', buildContent({productType, weightGrams})),
    ).toMatchObject({baseEur});
  },
);

test('getTariff returns the tariff that was set', async () => {
  expect(await user.call('getTariff')).toEqual({tariff: TARIFF});
});

test('setting the same prices keeps the version', async () => {
  expect(await operator.call('setTariff', {tariff: TARIFF})).toEqual({
    tariffVersion: 1,
  });
});

test('a tariff with a missing cell is rejected', async () => {
  const tariff = buildTariffWithDiscount(0.3);
  tariff.products.parcel.sizes.L.bands.pop();
  await expectError(operator.call('setTariff', {tariff}), 'incompleteTariff', {
    reason: expect.stringContaining('size L'),
  });
});

test('a discount above a base price is rejected', () =>
  expectError(
    operator.call('setTariff', {tariff: buildTariffWithDiscount(9)}),
    'incompleteTariff',
  ));
