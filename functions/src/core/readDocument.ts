import DataLoader from 'dataloader';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

const loaders = new WeakMap<
  Firestore,
  DataLoader<DocumentReference, DocumentSnapshot>
>();

/** Like `ref.get()`, but reads that start in the same tick share one request. */
export function readDocument<Data extends object>(
  ref: DocumentReference<Data, Data>,
) {
  const db = ref.firestore;
  let loader = loaders.get(db);
  if (!loader) {
    loader = new DataLoader(refs => db.getAll(...refs), {cache: false});
    loaders.set(db, loader);
  }
  return loader.load(ref) as Promise<DocumentSnapshot<Data, Data>>;
}
