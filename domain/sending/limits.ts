import type {ProductType} from './types';

export const MAX_GRAMS: Record<ProductType, number> = {
  letter: 2000,
  parcel: 30_000,
};
export const MAX_DECLARED_VALUE_EUR = 5000;
export const MAX_COD_EUR = 3000;
export const MAX_ORDER_LIST_ITEMS = 20;
export const HANDOVER_DAYS = 30;

const WEIGHT_BANDS = [50, 100, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000];

/** The upper bounds, in grams, of the bands that a product is priced in. */
export const weightBandsOf = (product: ProductType) =>
  WEIGHT_BANDS.filter(grams => grams <= MAX_GRAMS[product]);
