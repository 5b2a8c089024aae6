import {createHash} from 'node:crypto';

const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** A fingerprint of any values, whatever their key order. Safe as a document id. */
export const digest = (...values: unknown[]) =>
  createHash('sha256').update(JSON.stringify(values, sortKeys)).digest('hex');
