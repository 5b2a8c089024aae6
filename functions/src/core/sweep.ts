import type {Query} from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/**
 * Visits all that a query matches, a page at a time. A failure doesn't stop the
 * rest; it is thrown at the end, so that the caller or scheduler tries again.
 */
export async function sweep<Stored extends object>(
  query: Query<Stored, Stored>,
  visit: (page: Stored[]) => Promise<unknown>,
) {
  const failures: unknown[] = [];
  let page = query.limit(PAGE_SIZE);
  for (;;) {
    const {docs} = await page.get();
    await visit(docs.map(doc => doc.data())).catch(error =>
      failures.push(error),
    );
    if (docs.length < PAGE_SIZE) {
      break;
    }
    page = page.startAfter(docs.at(-1));
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, `${failures.length} pages had failures`);
  }
}
