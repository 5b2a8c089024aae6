import {withOwnEvent} from '../shipment/events';
import {unknownParcel, type Link, type Parcel} from '../shipment/parcel';
import {NICKNAME_LIMIT} from '../shipment/schemas';
import {cleanText} from '../input/text';
import type {Submission} from './types';

export const senderLink = ({
  id,
  userId,
  recipient,
  notifyOnDelivery,
}: Submission): Link => ({
  userId,
  direction: 'outgoing',
  source: 'submitted',
  provedContacts: [],
  // A sender knows their parcels by whom they went to.
  nickname: cleanText(recipient.name.slice(0, NICKNAME_LIMIT)),
  submissionId: id,
  notifyOnDelivery,
});

/** The parcel that a submission starts as, before it is handed over. */
export const submittedParcel = (
  submission: Submission,
  trackingNumber: string,
): Parcel =>
  withOwnEvent(
    {
      ...unknownParcel(trackingNumber),
      recipientName: submission.recipient.name,
      recipientPhone: submission.recipientPhone,
      recipientEmail: submission.recipientEmail,
      codAmountEur: submission.codAmountEur,
      handOverBy: submission.validUntil,
      links: [senderLink(submission)],
    },
    {
      time: submission.updatedAt,
      code: 'SUBMITTED',
      description: 'Submitted by the sender',
    },
  );
