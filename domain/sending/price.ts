import {sumEur} from '../money';
import type {FeeBand, Item, Quote, Submission, Tariff} from './types';

function firstBand<Band>(bands: Band[], holds: (band: Band) => boolean) {
  const band = bands.find(holds);
  if (!band) {
    throw new RangeError('The tariff has no band for this item.');
  }
  return band;
}

const feeFor = (bands: FeeBand[], amountEur?: number) =>
  amountEur ? firstBand(bands, band => amountEur <= band.upToEur).feeEur : 0;

/** Prices a valid item. The form and the server both use this. */
export function priceItem(tariff: Tariff, item: Item): Quote {
  const {sizes, appDiscountEur} = tariff.products[item.productType];
  const {baseEur} = firstBand(
    sizes[item.sizeClass].bands,
    band => item.weightGrams <= band.upToGrams,
  );
  const insuranceEur = feeFor(tariff.insurance, item.declaredValueEur);
  const codFeeEur = feeFor(tariff.cashOnDelivery, item.codAmountEur);
  const counterPriceEur = sumEur([baseEur, insuranceEur, codFeeEur]);
  return {
    baseEur,
    insuranceEur,
    codFeeEur,
    counterPriceEur,
    discountEur: appDiscountEur,
    priceEur: sumEur([counterPriceEur, -appDiscountEur]),
    tariffVersion: tariff.version,
  };
}

export const totalOf = (items: Pick<Submission, 'priceEur'>[]) =>
  sumEur(items.map(item => item.priceEur));
