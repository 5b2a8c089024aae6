import {object} from 'yup';
import {addressField} from '../address';
import {
  choiceField,
  dayField,
  flagField,
  idField,
  requiredId,
  textField,
  uuidField,
} from '../input/fields';
import {trackingNumberField} from './trackingNumber';
import {CHANGE_TYPES} from './types';

export const NICKNAME_LIMIT = 60;

const nicknameField = textField('The nickname', NICKNAME_LIMIT);

export const shipmentRefSchema = object({
  shipmentId: requiredId('The shipment'),
});

export const addShipmentSchema = object({
  trackingNumber: trackingNumberField.required('Enter the tracking number.'),
  nickname: nicknameField,
});

export const updateShipmentSchema = shipmentRefSchema.shape({
  // An empty nickname clears it, while an absent one keeps it.
  nickname: nicknameField.transform((text: unknown, typed: unknown) =>
    typeof typed === 'string' ? (text ?? '') : text,
  ),
  notifyOnDelivery: flagField('Notify on delivery'),
});

export const changeSchema = shipmentRefSchema
  .shape({
    requestId: uuidField('The request id'),
    type: choiceField('The change', CHANGE_TYPES).required('Choose a change.'),
    targetPlaceId: idField('The place'),
    targetAddress: addressField('The address'),
    newDate: dayField('The new date').when('type', {
      is: 'changeDate',
      then: field => field.required('Choose the new date.'),
    }),
  })
  .test({
    message: 'A redirect needs either a place or an address.',
    test: ({type, targetPlaceId, targetAddress}) =>
      type !== 'redirect' || !targetPlaceId !== !targetAddress,
  });
