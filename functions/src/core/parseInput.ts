import {ValidationError, type ValidateOptions} from 'yup';
import {withoutNulls} from './json';
import {invalid} from './refusal';

export interface InputSchema<Input> {
  validateSync(value: unknown, options: ValidateOptions): Input;
}

/** The clean input, or a refusal that names the field at fault. */
export function parseInput<Input>(schema: InputSchema<Input>, data: unknown) {
  try {
    if (typeof (data ?? {}) === 'object' && !Array.isArray(data)) {
      return schema.validateSync(withoutNulls(data), {stripUnknown: true});
    }
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw invalid('invalidInput', error.message, {
        field: error.path || undefined,
      });
    }
    // Anything else is input that yup can't walk, such as a key named `constructor`.
  }
  throw invalid('invalidInput', 'The request could not be read.');
}
