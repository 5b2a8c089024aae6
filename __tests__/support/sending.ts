import sampleTariff from '../../dev/sample/tariff.json';

export const TARIFF = {...sampleTariff, version: 1};

/** The app price of `buildContent()` under `TARIFF`. */
export const PRICE_EUR = 4.7;

export const RECIPIENT_ADDRESS = {
  name: 'Kníhkupectvo Lipa',
  street: 'Hlavná',
  number: '683/86',
  postcode: '04001',
  town: 'Košice',
  country: 'SK',
};

export const SENDER_ADDRESS = {
  name: 'Dielňa Javor',
  street: 'Bottova',
  number: '12A',
  postcode: '01001',
  town: 'Žilina',
  country: 'SK',
};

export const buildContent = (overrides = {}): any => ({
  productType: 'parcel',
  sizeClass: 'M',
  weightGrams: 2500,
  recipient: RECIPIENT_ADDRESS,
  sender: SENDER_ADDRESS,
  ...overrides,
});

/** Returns a copy of `TARIFF` with a different parcel discount. */
export function buildTariffWithDiscount(appDiscountEur: number) {
  const tariff = JSON.parse(JSON.stringify(TARIFF));
  tariff.products.parcel.appDiscountEur = appDiscountEur;
  return tariff;
}

/** Weight and base price of a size M item, on both sides of each band edge. */
export const BAND_EDGE_CASES = [
  ['letter', 1, 4.1],
  ['letter', 50, 4.1],
  ['letter', 51, 4.3],
  ['letter', 100, 4.3],
  ['letter', 101, 4.8],
  ['letter', 500, 4.8],
  ['letter', 501, 5.8],
  ['letter', 1000, 5.8],
  ['letter', 1001, 6.8],
  ['letter', 2000, 6.8],
  ['parcel', 2000, 5.1],
  ['parcel', 2001, 5.5],
  ['parcel', 5000, 5.5],
  ['parcel', 5001, 7],
  ['parcel', 10_000, 7],
  ['parcel', 10_001, 9],
  ['parcel', 15_000, 9],
  ['parcel', 15_001, 13],
  ['parcel', 30_000, 13],
] as const;

export const WITHIN_LIMIT_CASES = [
  {weightGrams: 1},
  {weightGrams: 30_000},
  {productType: 'letter', weightGrams: 2000},
  {declaredValueEur: 5000},
  {codAmountEur: 3000},
  {recipient: {...RECIPIENT_ADDRESS, name: 'a'.repeat(100)}},
  {recipient: {...RECIPIENT_ADDRESS, street: ''}},
];

/** Overrides just past a limit, with the expected field and message. */
export const PAST_LIMIT_CASES = [
  [{weightGrams: 0}, 'weightGrams', 'The weight must be at least 1 g.'],
  [
    {weightGrams: 30_001},
    'weightGrams',
    'A parcel can weigh at most 30,000 g.',
  ],
  [
    {productType: 'letter', weightGrams: 2001},
    'weightGrams',
    'A letter can weigh at most 2,000 g.',
  ],
  [
    {declaredValueEur: 5000.01},
    'declaredValueEur',
    'The declared value can be at most €5,000.00.',
  ],
  [
    {codAmountEur: 3000.01},
    'codAmountEur',
    'Cash on delivery can be at most €3,000.00.',
  ],
  [
    {recipient: {...RECIPIENT_ADDRESS, name: 'a'.repeat(101)}},
    'recipient.name',
    'The name can have at most 100 characters.',
  ],
  [
    {recipient: {...RECIPIENT_ADDRESS, postcode: '0400'}},
    'recipient.postcode',
    'A postcode has 5 digits.',
  ],
  [
    {recipient: {...RECIPIENT_ADDRESS, postcode: '040011'}},
    'recipient.postcode',
    'A postcode has 5 digits.',
  ],
  [
    {recipient: {...RECIPIENT_ADDRESS, country: 'CZ'}},
    'recipient.country',
    'Only addresses in Slovakia are accepted.',
  ],
] as const;
