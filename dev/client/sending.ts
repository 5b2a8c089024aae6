import type {Caller} from '@domain/api/calls';
import type {SubmissionContent} from '@domain/sending/types';

export async function submitAtQuotedPrice(
  call: Caller,
  content: SubmissionContent,
) {
  const {priceEur} = await call('quotePrice', content);
  return call('submitShipment', {
    ...content,
    submissionId: crypto.randomUUID(),
    expectedPriceEur: priceEur,
  });
}
