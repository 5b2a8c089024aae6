import type {Firestore} from 'firebase-admin/firestore';
import {noInput} from '@domain/input/fields';
import {priceItem} from '@domain/sending/price';
import {itemSchema} from '@domain/sending/schemas';
import {findTariffGap, setTariffSchema} from '@domain/sending/tariffSchema';
import type {Tariff} from '@domain/sending/types';
import {collection} from '../core/collection';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {readDocument} from '../core/readDocument';
import {invalid, notPossible} from '../core/refusal';

const currentTariff = (db: Firestore) =>
  collection<Tariff>('tariffs')(db).doc('current');

export async function requireTariff(db: Firestore) {
  const tariff = (await readDocument(currentTariff(db))).data();
  if (!tariff) {
    throw notPossible('noTariff', 'Prices are not available at the moment.');
  }
  return tariff;
}

/** Stores the prices and returns their version, which rises only when they differ. */
export async function saveTariff(
  db: Firestore,
  prices: Omit<Tariff, 'version'>,
) {
  const gap = findTariffGap(prices);
  if (gap) {
    throw invalid('incompleteTariff', gap, {field: 'tariff'});
  }
  return db.runTransaction(async transaction => {
    const {version = 0, ...current} =
      (await transaction.get(currentTariff(db))).data() ?? {};
    if (digest(current) === digest(prices)) {
      return version;
    }
    transaction.set(currentTariff(db), {...prices, version: version + 1});
    return version + 1;
  });
}

export const getTariff = endpoint(
  'getTariff',
  noInput,
  async (_input, {db}) => ({tariff: await requireTariff(db)}),
);

export const quotePrice = endpoint(
  'quotePrice',
  itemSchema,
  async (item, {db}) => priceItem(await requireTariff(db), item),
);

export const setTariff = endpoint(
  'setTariff',
  setTariffSchema,
  async ({tariff}, {db}) => ({
    tariffVersion: await saveTariff(db, tariff),
  }),
);
