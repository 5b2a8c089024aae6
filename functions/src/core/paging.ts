import type {CollectionReference, Query} from 'firebase-admin/firestore';
import {invalid} from './refusal';

const PAGE_SIZE = 50;

/** One page of a query. A cursor is the id of the last document of the page before. */
export async function readPage<Stored extends object>(
  source: CollectionReference<Stored, Stored>,
  {
    where = all => all,
    orderBy: [field, direction],
    cursor,
  }: {
    where?(all: Query<Stored, Stored>): Query<Stored, Stored>;
    orderBy: [keyof Stored & string, 'asc' | 'desc'];
    cursor?: string;
  },
) {
  let page = where(source)
    .orderBy(field, direction)
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const last = await source.doc(cursor).get();
    if (last.get(field) === undefined) {
      throw invalid(
        'invalidCursor',
        'The list has changed. Refresh it and try again.',
        {field: 'cursor'},
      );
    }
    page = page.startAfter(last);
  }
  const {docs} = await page.get();
  const shown = docs.slice(0, PAGE_SIZE);
  const lastId = shown.at(-1)?.id;
  return {
    items: shown.map(doc => doc.data()),
    lastId,
    cursor: docs.length > PAGE_SIZE ? lastId : undefined,
  };
}
