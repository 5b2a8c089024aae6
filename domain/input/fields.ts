import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type ISchema,
  type ObjectShape,
} from 'yup';
import {formatCount} from '../format';
import {isDay} from '../time/calendar';
import {cleanText} from './text';

export const NAME_LIMIT = 100;

// yup would turn `true` into "true" and "1" into 1. A mistyped value is refused instead.
const uncoerced = (_cast: unknown, original: unknown) => original;

/** A string, tidied by `clean`. One that is left empty counts as absent. */
export const stringField = (label: string, clean = cleanText) =>
  string()
    .transform((_cast, original: unknown) =>
      typeof original === 'string' ? clean(original) || undefined : original,
    )
    .typeError(`${label} must be text.`);

export const textField = (label: string, limit = NAME_LIMIT) =>
  stringField(label).max(
    limit,
    `${label} can have at most ${limit} characters.`,
  );

export function numberField(label: string, least: number, most: number) {
  const message = `${label} must be a number from ${formatCount(least)} to ${formatCount(most)}.`;
  return number()
    .transform(uncoerced)
    .typeError(message)
    .min(least, message)
    .max(most, message);
}

export const integerField = (label: string, least: number, most: number) =>
  numberField(label, least, most).integer(`${label} must be a whole number.`);

export const flagField = (label: string) =>
  boolean().transform(uncoerced).typeError(`${label} must be true or false.`);

export function choiceField<Choice extends string>(
  label: string,
  choices: readonly Choice[],
) {
  return mixed<Choice>().oneOf(
    choices,
    `${label} must be one of: ${choices.join(', ')}.`,
  );
}

/** An id that is safe as the name of a Firestore document. */
export const idField = (label: string) =>
  stringField(label).matches(
    /^[A-Za-z0-9][\w-]{0,199}$/,
    `${label} is not valid.`,
  );

export const requiredId = (label: string) =>
  idField(label).required(`${label} is missing.`);

export const uuidField = (label: string) =>
  stringField(label, text => cleanText(text).toLowerCase())
    .matches(
      /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
      `${label} must be a UUID.`,
    )
    .required(`${label} is missing.`);

export const dayField = (label: string) =>
  stringField(label).test({
    message: `${label} must be a date, written as YYYY-MM-DD.`,
    test: day => day === undefined || isDay(day),
  });

const INSTANT =
  /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const isInstant = (text: string) =>
  isDay(INSTANT.exec(text)?.[1] ?? '') && !Number.isNaN(Date.parse(text));

/** An instant in any zone, rewritten in UTC so that instants compare as strings. */
export const instantField = (label: string) =>
  stringField(label, text =>
    isInstant(text) ? new Date(text).toISOString() : text,
  ).test({
    message: `${label} must be an ISO time with its zone, such as 2027-03-27T08:00:00Z.`,
    test: time => time === undefined || isInstant(time),
  });

/** A group of fields. Unlike yup's own, an absent group stays absent. */
export const groupField = <Shape extends ObjectShape>(
  label: string,
  shape: Shape,
) =>
  object(shape)
    .default(undefined)
    .optional()
    .typeError(`${label} is not valid.`);

export const listField = <Entry>(
  label: string,
  entry: ISchema<Entry>,
  limit: number,
) =>
  array(entry)
    // One entry past the limit is enough to refuse, however many were sent.
    .transform((list: unknown) =>
      Array.isArray(list) ? list.slice(0, limit + 1) : list,
    )
    .typeError(`${label} must be a list.`)
    .max(limit, `${label} can have at most ${formatCount(limit)} items.`);

export const noInput = object({});

export const pageInput = object({cursor: idField('The cursor')});
