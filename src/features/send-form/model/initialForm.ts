import type {Profile} from '@domain/account/types';
import {blankAddress} from '@domain/address';
import {typedAddress} from '@domain/format';
import type {Submission} from '@domain/sending/types';
import {contactsOf} from '@domain/shipment/parcel';
import {useProfileStore} from '@/entities/profile/model/store';
import {submissionStore} from '@/entities/submission/model/store';
import {
  findUnsentForm,
  type SendFormValues,
  type UnsentForm,
} from '@/entities/submission/model/unsentForms';
import type {FormSource} from '@/shared/navigation/routes';

export const getRecipientValues = (template?: Submission) => ({
  recipient: typedAddress(template?.recipient ?? blankAddress()),
  recipientPhone: template?.recipientPhone ?? '',
  recipientEmail: template?.recipientEmail ?? '',
  prefilledContacts: contactsOf(template ?? {}),
});

const getInitialValues = (
  profile: Profile,
  template?: Submission,
): SendFormValues => ({
  productType: template?.productType ?? 'parcel',
  weightGrams: String(template?.weightGrams ?? ''),
  sizeClass: template?.sizeClass ?? 'M',
  ...getRecipientValues(template),
  declaredValueEur: template?.declaredValueEur?.toFixed(2) ?? '',
  codAmountEur: template?.codAmountEur?.toFixed(2) ?? '',
  codIban: template?.codIban ?? profile.codIban ?? '',
  notifyOnDelivery: template?.notifyOnDelivery ?? false,
  sender: typedAddress(
    template?.sender ??
      profile.defaultSenderAddress ??
      blankAddress(profile.name),
  ),
});

/**
 * Returns the saved form for `source`, or a new one prefilled from `source` and
 * the profile.
 */
export const getInitialForm = (
  source: FormSource,
  generateUuid: () => string,
): UnsentForm =>
  findUnsentForm(source) ?? {
    source,
    submissionId: source.draftId ?? generateUuid(),
    values: getInitialValues(
      useProfileStore.getState().profile,
      submissionStore.getItem(source.draftId ?? source.copyOfId),
    ),
  };
