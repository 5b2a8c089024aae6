import {object} from 'yup';
import {groupField, stringField, textField} from './input/fields';
import {compact} from './input/text';

export interface Address {
  name: string;
  /** Empty in a village that has no streets. */
  street: string;
  number: string;
  town: string;
  /** Five digits, without the space that screens show. */
  postcode: string;
  country: string;
}

export const HOME_COUNTRY = 'SK';

export const blankAddress = (name = ''): Address => ({
  name,
  street: '',
  number: '',
  postcode: '',
  town: '',
  country: HOME_COUNTRY,
});

const POSTCODE_MESSAGE = 'A postcode has 5 digits.';

export const postcodeField = stringField('The postcode', compact)
  .required('Enter the postcode.')
  .max(5, POSTCODE_MESSAGE)
  .matches(/^\d{5}$/, POSTCODE_MESSAGE);

/** A domestic address. Optional until `.required()` is called on it. */
export const addressField = (label: string) =>
  groupField(label, {
    name: textField('The name').required('Enter the name.'),
    street: textField('The street').default(''),
    number: textField('The house number', 20).required(
      'Enter the house number.',
    ),
    postcode: postcodeField,
    town: textField('The town').required('Enter the town.'),
    country: stringField('The country', compact)
      .default(HOME_COUNTRY)
      .test({
        message: 'Only addresses in Slovakia are accepted.',
        test: country => country === HOME_COUNTRY,
      }),
  });

export const addressFormSchema = object({
  address: addressField('The address').required(),
});
