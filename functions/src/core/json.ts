/** Drops absent fields, which the callable protocol would send as `null`. */
export const asJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

/** Drops `null` fields, since on the way in they mean the same as absent ones. */
export const withoutNulls = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value ?? {}, (_key, field) => field ?? undefined));
