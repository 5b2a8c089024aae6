import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import {formatEur, formatGrams} from '@domain/format';
import type {Submission} from '@domain/sending/types';
import type {Tone} from '@/components/ui/Badge';

export const PRODUCT_APPEARANCE = {
  letter: {icon: Mail, label: 'Letter'},
  parcel: {icon: Package, label: 'Parcel'},
};

export const SUBMISSION_STATE_APPEARANCE: Record<
  Submission['state'],
  {label: string; tone: Tone}
> = {
  draft: {label: 'Draft', tone: 'brand'},
  submitted: {label: 'Ready to hand over', tone: 'warning'},
  handedOver: {label: 'Handed over', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'muted'},
};

export const formatSubmissionSummary = ({
  productType,
  weightGrams,
  recipient,
  priceEur,
}: Submission) =>
  `${recipient.town} · ${PRODUCT_APPEARANCE[productType].label} · ${formatGrams(weightGrams)} · ${formatEur(priceEur)}`;
