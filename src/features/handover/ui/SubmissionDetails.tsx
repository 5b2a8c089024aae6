import {formatAddress, formatDay, formatEur, formatGrams} from '@domain/format';
import type {Submission} from '@domain/sending/types';
import {Card} from '@/components/ui/Card';
import {PRODUCT_APPEARANCE} from '@/entities/submission/model/appearance';
import {ListItem} from '@/shared/ui/ListItem';
import {ValueRow} from '@/shared/ui/ValueRow';

export function SubmissionDetails({submission}: {submission: Submission}) {
  const {
    recipient,
    productType,
    sizeClass,
    weightGrams,
    declaredValueEur,
    codAmountEur,
    validUntil,
    trackingNumber,
  } = submission;
  const awaitsHandover = submission.state === 'submitted';
  return (
    <Card>
      <ListItem title={recipient.name} subtitle={formatAddress(recipient)} />
      <ValueRow
        label={PRODUCT_APPEARANCE[productType].label}
        value={`${sizeClass} · ${formatGrams(weightGrams)}`}
      />
      <ValueRow
        label={awaitsHandover ? 'Pay at the counter' : 'Price'}
        value={formatEur(submission.priceEur)}
      />
      {awaitsHandover && validUntil !== undefined && (
        <ValueRow label="Valid until" value={formatDay(validUntil)} />
      )}
      {declaredValueEur !== undefined && (
        <ValueRow label="Declared value" value={formatEur(declaredValueEur)} />
      )}
      {codAmountEur !== undefined && (
        <ValueRow label="Cash on delivery" value={formatEur(codAmountEur)} />
      )}
      {trackingNumber !== undefined && (
        <ValueRow label="Tracking number" value={trackingNumber} />
      )}
    </Card>
  );
}
