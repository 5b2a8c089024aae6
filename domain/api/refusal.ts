import type {Contact} from '../contact/types';
import type {Quote, Submission} from '../sending/types';

/** The `details` of a refused call. */
export interface Refusal {
  /** For programs. */
  code: string;
  /** A sentence for the user, shown unchanged. */
  reason: string;
  /** The path of the input at fault, such as `recipient.postcode`. */
  field?: string;
  /** With `alreadySubmitted`. */
  submission?: Submission;
  /** With `priceChanged`. */
  quote?: Quote;
  /** With a refused verification code: the contact as it now stands. */
  contact?: Contact;
}
