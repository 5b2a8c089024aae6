import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Precondition,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

/** A batch or a transaction. */
export interface Writer {
  create(ref: DocumentReference, data: object): unknown;
  update(
    ref: DocumentReference,
    data: object,
    precondition: Precondition,
  ): unknown;
}

/** Names a collection and the type of its documents. */
export const collection =
  <Stored extends object>(name: string) =>
  (db: Firestore) =>
    db.collection(name) as CollectionReference<Stored, Stored>;

export const readAll = async <Stored extends object>(
  query: Query<Stored, Stored>,
) => (await query.get()).docs.map(doc => doc.data());

/** The documents that exist among `ids`, read in one round trip. */
export async function readByIds<Stored extends object>(
  reader: Firestore | Transaction,
  source: CollectionReference<Stored, Stored>,
  ids: string[],
) {
  const refs = [...new Set(ids)].map(id => source.doc(id));
  const docs = refs.length > 0 ? await reader.getAll(...refs) : [];
  return new Map(
    docs.filter(doc => doc.exists).map(doc => [doc.id, doc.data() as Stored]),
  );
}
