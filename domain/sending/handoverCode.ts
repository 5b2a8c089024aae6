import {stringField} from '../input/fields';
import {compact} from '../input/text';

/** No 0/O or 1/I/L, which are confused when handwritten. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export const handoverCodeField = stringField('The code', compact)
  .required('Enter the code.')
  .matches(
    new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`),
    `A code has ${CODE_LENGTH} letters and digits, and never 0, O, 1, I or L.`,
  );
