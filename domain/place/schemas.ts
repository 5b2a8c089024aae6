import {object} from 'yup';
import {addressField} from '../address';
import {
  choiceField,
  dayField,
  flagField,
  groupField,
  integerField,
  listField,
  numberField,
  requiredId,
  stringField,
  textField,
} from '../input/fields';
import {PLACE_TYPES, type Position} from './types';

const position = {
  lat: numberField('The latitude', -90, 90),
  lon: numberField('The longitude', -180, 180),
};

const wholePosition = {
  message: 'A position needs both a latitude and a longitude.',
  test: ({lat, lon}: Partial<Position>) =>
    (lat === undefined) === (lon === undefined),
};

const typeField = choiceField('The type', PLACE_TYPES);

export const placeQuerySchema = object({
  ...position,
  query: textField('The search'),
  types: listField(
    'The list of types',
    typeField.required(),
    PLACE_TYPES.length,
  ),
  openNow: flagField('Open now'),
  hasCallingSystem: flagField('The calling-system filter'),
  limit: integerField('The limit', 1, 200),
}).test(wholePosition);

export const placeRefSchema = object({
  ...position,
  placeId: requiredId('The place'),
}).test(wholePosition);

export const queueSchema = object({
  placeId: requiredId('The place'),
  count: integerField('The count', 0, 9999).required('The count is missing.'),
});

export const timeField = stringField('A time', text =>
  text.trim().replace(/^\d:/, '0$&'),
).matches(
  /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
  'A time is written as HH:mm, from 00:00 to 24:00.',
);

const closesAfterOpening = {
  message: 'Opening hours need an opening time and a later closing time.',
  test: ({open, close}: {open?: string; close?: string}) =>
    open && close ? open < close : open === close,
};

const hoursField = groupField('An interval', {
  weekday: integerField('The weekday', 1, 7).required(
    'The weekday is missing.',
  ),
  open: timeField.required('The opening time is missing.'),
  close: timeField.required('The closing time is missing.'),
})
  .required()
  .test(closesAfterOpening);

const changeField = groupField('A temporary change', {
  date: dayField('The date').required('A temporary change needs a date.'),
  open: timeField,
  close: timeField,
  note: textField('The note', 300).default(''),
})
  .required()
  .test(closesAfterOpening);

export const placeUpdateSchema = groupField('A place', {
  ...position,
  id: requiredId('The place’s id'),
  type: typeField,
  name: textField('The name'),
  address: addressField('The address').shape({
    name: textField('The name').default(''),
    number: textField('The house number', 20).default(''),
  }),
  weeklyHours: listField('The list of hours', hoursField, 42),
  temporaryChanges: listField('The list of changes', changeField, 100),
  services: listField(
    'The list of services',
    textField('A service').required(),
    50,
  ),
  hasCallingSystem: flagField('The calling-system flag'),
}).required('A place is empty.');

export const importPlacesSchema = object({
  places: listField('The list of places', placeUpdateSchema, 5000).required(
    'The list of places is missing.',
  ),
});
