import {mixed, object, type StringSchema} from 'yup';
import {eurField} from '../input/amountFields';
import {emailField, phoneField} from '../input/contactFields';
import {
  choiceField,
  dayField,
  groupField,
  idField,
  instantField,
  listField,
  requiredId,
  stringField,
  textField,
  uuidField,
} from '../input/fields';
import {compact} from '../input/text';
import {trackingNumberField} from './trackingNumber';
import {CARRIER_SCOPES, SHIPMENT_STATUSES} from './types';

export const EVENT_LIMIT = 300;

const neededWhenStored = {
  is: 'stored',
  then: (field: StringSchema) =>
    field.required('A stored event needs placeId and storageEndsAt.'),
};

const eventField = groupField('An event', {
  time: instantField('The time').required('An event needs a time.'),
  code: textField('The code').required('An event needs a code.'),
  description: textField('The description', 300).required(
    'An event needs a description.',
  ),
  placeName: textField('The place name'),
  status: choiceField('The status', SHIPMENT_STATUSES),
  placeId: idField('The place').when('status', neededWhenStored),
  storageEndsAt: dayField('The storage end').when('status', neededWhenStored),
}).required('An event is empty.');

export const parcelReportSchema = object({
  trackingNumber: trackingNumberField.required(
    'The tracking number is missing.',
  ),
  carrierScope: choiceField('The carrier scope', CARRIER_SCOPES),
  recipientName: textField('The recipient’s name'),
  recipientPhone: phoneField,
  recipientEmail: emailField,
  codAmountEur: eurField('Cash on delivery'),
  events: listField('The list of events', eventField, EVENT_LIMIT).required(
    'The list of events is missing.',
  ),
});

// Each parcel is checked apart, so that a bad one doesn't stop the rest.
export const parcelBatchSchema = object({
  parcels: listField(
    'The list of parcels',
    mixed<{trackingNumber?: unknown}>().nullable(),
    500,
  ).required('The list of parcels is missing.'),
});

export const pickupSchema = object({
  placeId: requiredId('The place'),
  deliveryNumber: stringField('The delivery number', compact).matches(
    /^\d{8}$/,
    'A delivery number has 8 digits.',
  ),
  trackingNumber: trackingNumberField,
}).test({
  message: 'Give either the delivery number or the tracking number.',
  test: ({deliveryNumber, trackingNumber}) =>
    !deliveryNumber !== !trackingNumber,
});

export const releaseSchema = pickupSchema.shape({
  requestId: uuidField('The request id'),
});
