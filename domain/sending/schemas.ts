import {object} from 'yup';
import {addressField} from '../address';
import {formatGrams} from '../format';
import {eurField, gramsField} from '../input/amountFields';
import {emailField, phoneField} from '../input/contactFields';
import {
  choiceField,
  flagField,
  listField,
  requiredId,
  uuidField,
} from '../input/fields';
import {ibanField} from '../input/ibanField';
import {handoverCodeField} from './handoverCode';
import {
  MAX_COD_EUR,
  MAX_DECLARED_VALUE_EUR,
  MAX_GRAMS,
  MAX_ORDER_LIST_ITEMS,
} from './limits';
import {PRODUCT_TYPES, SIZE_CLASSES} from './types';

const weightField = gramsField('The weight')
  .required('Enter the weight.')
  .test('min', 'The weight must be at least 1 g.', grams => grams !== 0)
  .test('max', (grams, {parent, createError}) => {
    const product = parent.productType === 'letter' ? 'letter' : 'parcel';
    return typeof grams === 'number' && grams > MAX_GRAMS[product]
      ? createError({
          message: `A ${product} can weigh at most ${formatGrams(MAX_GRAMS[product])}.`,
        })
      : true;
  });

const optionalEur = (label: string, limitEur: number) =>
  eurField(label, limitEur).transform((eur: unknown) =>
    eur === 0 ? undefined : eur,
  );

export const itemSchema = object({
  productType: choiceField('The product', PRODUCT_TYPES).required(
    'Choose a letter or a parcel.',
  ),
  weightGrams: weightField,
  sizeClass: choiceField('The size', SIZE_CLASSES).required('Choose a size.'),
  declaredValueEur: optionalEur('The declared value', MAX_DECLARED_VALUE_EUR),
  codAmountEur: optionalEur('Cash on delivery', MAX_COD_EUR),
});

/** The Send form, on the phone and on the server. */
export const contentSchema = itemSchema.shape({
  recipient: addressField('The recipient').required('Enter the recipient.'),
  recipientPhone: phoneField,
  recipientEmail: emailField,
  sender: addressField('The sender').required('Enter the sender.'),
  // Without cash on delivery there is no payout, and the form hides this field.
  codIban: ibanField.when('codAmountEur', ([amount], field) =>
    amount ? field : field.transform(() => undefined),
  ),
  notifyOnDelivery: flagField('Notify on delivery').default(false),
});

export const submissionRefSchema = object({
  submissionId: uuidField('The submission id'),
});

export const draftSchema = contentSchema.concat(submissionRefSchema);

export const submitSchema = draftSchema.shape({
  expectedPriceEur: eurField('The expected price').required(
    'The expected price is missing.',
  ),
});

export const orderListSchema = object({
  requestId: uuidField('The request id'),
  placeId: requiredId('The post office'),
  submissionIds: listField(
    'An order list',
    uuidField('A submission id'),
    MAX_ORDER_LIST_ITEMS,
  )
    .required('Choose at least one shipment.')
    .min(1, 'Choose at least one shipment.')
    .test({
      message: 'A shipment can be on a list only once.',
      test: ids => new Set(ids).size === ids.length,
    }),
});

export const handoverSchema = object({
  placeId: requiredId('The place'),
  code: handoverCodeField,
});

export const acceptHandoverSchema = handoverSchema.shape({
  requestId: uuidField('The request id'),
});
