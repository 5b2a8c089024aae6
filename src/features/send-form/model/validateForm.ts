import {ValidationError} from 'yup';
import {contentSchema, itemSchema} from '@domain/sending/schemas';
import type {Item} from '@domain/sending/types';
import type {SendFormValues} from '@/entities/submission/model/unsentForms';

// In display order. Each key is a prefix of validation error paths.
const FIELD_LABELS = {
  weightGrams: 'weight',
  'recipient.name': 'name',
  'recipient.street': 'street',
  'recipient.number': 'house number',
  'recipient.postcode': 'postcode',
  'recipient.town': 'town',
  recipientPhone: 'phone',
  recipientEmail: 'e-mail',
  declaredValueEur: 'declared value',
  codAmountEur: 'cash on delivery',
  codIban: 'IBAN',
  sender: 'sender',
};

function getValidationErrors(values: SendFormValues) {
  try {
    contentSchema.validateSync(values, {
      abortEarly: false,
      disableStackTrace: true,
    });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner;
  }
}

function formatFieldList(heading: string, errors: ValidationError[]) {
  const names = Object.entries(FIELD_LABELS)
    .filter(([path]) => errors.some(error => error.path?.startsWith(path)))
    .map(([, name]) => name);
  return names.length > 0 ? [`${heading}: ${names.join(', ')}.`] : [];
}

/**
 * Returns a summary of the invalid fields, and `item` when its own fields are
 * valid.
 */
export function validateForm(values: SendFormValues): {
  errorSummary?: string;
  item?: Item;
} {
  const errors = getValidationErrors(values);
  const isMissing = (error: ValidationError) =>
    error.type === 'optionality' || error.type === 'required';
  const itemIsValid = !errors.some(({path = ''}) => path in itemSchema.fields);
  return {
    item: itemIsValid
      ? itemSchema.cast(values, {stripUnknown: true})
      : undefined,
    errorSummary:
      errors.length > 0
        ? [
            ...formatFieldList(
              'Check',
              errors.filter(error => !isMissing(error)),
            ),
            ...formatFieldList('Missing', errors.filter(isMissing)),
          ].join(' ')
        : undefined,
  };
}
