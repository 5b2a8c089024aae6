import type {Address} from '@domain/address';
import type {ProductType, SizeClass} from '@domain/sending/types';
import {createCachedStore} from '@/shared/cache/cachedStore';
import type {FormSource} from '@/shared/navigation/routes';

/** Raw input values of the Send form. */
export interface SendFormValues {
  productType: ProductType;
  weightGrams: string;
  sizeClass: SizeClass;
  recipient: Address;
  recipientPhone: string;
  recipientEmail: string;
  /**
   * Contacts copied with a prefilled recipient. Cleared when the name is
   * edited.
   */
  prefilledContacts: string[];
  declaredValueEur: string;
  codAmountEur: string;
  codIban: string;
  notifyOnDelivery: boolean;
  sender: Address;
}

export interface UnsentForm {
  /** Idempotency key. Persisted so that a retry after a restart reuses it. */
  submissionId: string;
  source: FormSource;
  values: SendFormValues;
}

// One form per source, so that Send again cannot overwrite unsent input.
const useStore = createCachedStore<{forms: UnsentForm[]}>(
  'unsentForms',
  {forms: []},
  {containsUserInput: true},
);

const matchesSource =
  ({draftId, copyOfId}: FormSource) =>
  ({source}: UnsentForm) =>
    source.draftId === draftId && source.copyOfId === copyOfId;

export const useUnsentForms = () => useStore(store => store.forms);

export const findUnsentForm = (source: FormSource) =>
  useStore.getState().forms.find(matchesSource(source));

/** Resolves after the form is written to storage. */
export const saveUnsentForm = async (form: UnsentForm) =>
  useStore.setState(({forms}) => ({
    forms: [form, ...forms.filter(other => !matchesSource(form.source)(other))],
  }));

export function deleteUnsentForm(submissionId: string) {
  useStore.setState(({forms}) => ({
    forms: forms.filter(form => form.submissionId !== submissionId),
  }));
}
