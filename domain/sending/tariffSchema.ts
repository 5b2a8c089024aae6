import {object} from 'yup';
import {formatEur} from '../format';
import {eurField} from '../input/amountFields';
import {groupField, integerField, listField} from '../input/fields';
import {
  MAX_COD_EUR,
  MAX_DECLARED_VALUE_EUR,
  MAX_GRAMS,
  weightBandsOf,
} from './limits';
import {
  PRODUCT_TYPES,
  SIZE_CLASSES,
  type FeeBand,
  type ProductType,
  type Tariff,
} from './types';

const missing = ({path}: {path: string}) => `${path} is missing.`;
const amount = (label: string) => eurField(label).required(missing);

const sizeField = groupField('A size class', {
  dimensionsCm: listField(
    'The list of dimensions',
    integerField('A dimension', 1, 500).required(missing),
    3,
  )
    .min(3, 'A size class has a length, a width and a height.')
    .required(missing),
  bands: listField(
    'The list of weight bands',
    groupField('A weight band', {
      upToGrams: integerField('A band’s weight', 1, MAX_GRAMS.parcel).required(
        missing,
      ),
      baseEur: amount('A base price'),
    }).required(missing),
    20,
  ).required(missing),
}).required(missing);

const productField = groupField('A product', {
  appDiscountEur: amount('The app discount'),
  sizes: groupField('The table of sizes', {
    S: sizeField,
    M: sizeField,
    L: sizeField,
  }).required(missing),
}).required(missing);

const feesField = listField(
  'A list of fees',
  groupField('A fee band', {
    upToEur: amount('A band’s amount'),
    feeEur: amount('A fee'),
  }).required(missing),
  50,
).required(missing);

export const setTariffSchema = object({
  tariff: groupField('The tariff', {
    products: groupField('The table of products', {
      letter: productField,
      parcel: productField,
    }).required(missing),
    insurance: feesField,
    cashOnDelivery: feesField,
  }).required('The tariff is missing.'),
});

type Prices = Omit<Tariff, 'version'>;

function productGaps({products}: Prices, product: ProductType) {
  const {sizes, appDiscountEur} = products[product];
  const expected = weightBandsOf(product).join(', ');
  return SIZE_CLASSES.map(size => {
    const {bands} = sizes[size];
    if (bands.map(band => band.upToGrams).join(', ') !== expected) {
      return `A ${product} of size ${size} needs a price for each band, in this order: ${expected} g.`;
    }
    return bands.some(band => band.baseEur < appDiscountEur)
      ? `A ${product} of size ${size} costs less than its app discount.`
      : undefined;
  });
}

function feeGap(label: string, bands: FeeBand[], limitEur: number) {
  const bounds = bands.map(band => band.upToEur);
  const rising = bounds.every(
    (bound, index) => bound > (bounds[index - 1] ?? 0),
  );
  return rising && Math.max(...bounds) >= limitEur
    ? undefined
    : `The ${label} bands must rise and reach ${formatEur(limitEur)}.`;
}

/** Why a well-formed tariff can't price every valid item, if it can't. */
export const findTariffGap = (tariff: Prices) =>
  [
    ...PRODUCT_TYPES.flatMap(product => productGaps(tariff, product)),
    feeGap('insurance', tariff.insurance, MAX_DECLARED_VALUE_EUR),
    feeGap('cash on delivery', tariff.cashOnDelivery, MAX_COD_EUR),
  ].find(Boolean);
