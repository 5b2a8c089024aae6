import {object} from 'yup';
import {choiceField, textField} from '../input/fields';
import {PLATFORMS} from './types';

export const deviceSchema = object({
  pushToken: textField('The push token', 1024).required(
    'The push token is missing.',
  ),
  platform: choiceField('The platform', PLATFORMS).required(
    'The platform is missing.',
  ),
});
