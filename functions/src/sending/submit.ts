import type {WriteBatch} from 'firebase-admin/firestore';
import {formatEur} from '@domain/format';
import {HANDOVER_DAYS} from '@domain/sending/limits';
import {priceItem} from '@domain/sending/price';
import {draftSchema, submitSchema} from '@domain/sending/schemas';
import {contentOf, submissionAsOf} from '@domain/sending/submission';
import {senderLink, submittedParcel} from '@domain/sending/submittedParcel';
import type {Submission, SubmissionContent} from '@domain/sending/types';
import {findLink, shipmentIdOf} from '@domain/shipment/links';
import {contactsOf, type Parcel} from '@domain/shipment/parcel';
import {s10Number} from '@domain/shipment/trackingNumber';
import {shipmentViewer} from '@domain/shipment/view';
import {addDays, dayOf} from '@domain/time/calendar';
import {readOwners} from '../contacts/owners';
import {retryOnConflict} from '../core/conflicts';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {readShipmentQuota} from '../core/quota';
import {randomDigits} from '../core/randomCode';
import {readDocument} from '../core/readDocument';
import {conflict, notPossible} from '../core/refusal';
import type {UserContext} from '../core/services';
import {linkToOwners} from '../shipments/settle';
import {indexed, parcels, readParcel} from '../shipments/store';
import {issueCode, requireOwn, submissions} from './store';
import {requireTariff} from './tariff';

const S10_SERVICES = {letter: 'RH', parcel: 'CH'};

/**
 * Looks up what a submission id stands for. A draft can be written over; after submission
 * only the same content is accepted. Of parallel writes one wins, and the rest start over.
 */
async function openSubmission(
  {db, uid, now}: UserContext,
  id: string,
  content: SubmissionContent,
) {
  const doc = await readDocument(submissions(db).doc(id));
  const earlier = doc.exists
    ? submissionAsOf(requireOwn(doc.data(), uid), dayOf(now))
    : undefined;
  const submitted = earlier?.state === 'draft' ? undefined : earlier;
  if (submitted && digest(contentOf(submitted)) !== digest(content)) {
    throw conflict(
      'alreadySubmitted',
      'This shipment was already submitted, before your last changes.',
      {
        submission: submitted,
      },
    );
  }
  return {
    submitted,
    draftAt: (priceEur: number): Submission => ({
      ...content,
      id,
      userId: uid,
      priceEur,
      state: 'draft',
      updatedAt: now.toISOString(),
    }),
    commit(batch: WriteBatch, submission: Submission) {
      if (doc.exists) {
        batch
          .delete(doc.ref, {lastUpdateTime: doc.updateTime})
          .set(doc.ref, submission);
      } else {
        batch.create(doc.ref, submission);
      }
      return batch.commit();
    },
  };
}

export const saveDraft = endpoint(
  'saveDraft',
  draftSchema,
  ({submissionId, ...content}, context) =>
    retryOnConflict(async () => {
      const [slot, tariff] = await Promise.all([
        openSubmission(context, submissionId, content),
        requireTariff(context.db),
      ]);
      if (slot.submitted) {
        return {submission: slot.submitted};
      }
      const submission = slot.draftAt(priceItem(tariff, content).priceEur);
      await slot.commit(context.db.batch(), submission);
      return {submission};
    }),
);

function receipt(submission: Submission, parcel: Parcel, now: Date) {
  const link =
    findLink(parcel, submission.userId, 'outgoing') ?? senderLink(submission);
  return {submission, shipment: shipmentViewer(now)(parcel, link)};
}

export const submitShipment = endpoint(
  'submitShipment',
  submitSchema,
  ({submissionId, expectedPriceEur, ...content}, context) =>
    retryOnConflict(async () => {
      const {db, uid, now} = context;
      const [slot, tariff, quota, ownerOf] = await Promise.all([
        openSubmission(context, submissionId, content),
        requireTariff(db),
        readShipmentQuota(context, 'submit'),
        readOwners(db, contactsOf(content)),
      ]);
      if (slot.submitted?.trackingNumber) {
        return receipt(
          slot.submitted,
          await readParcel(db, slot.submitted.trackingNumber),
          now,
        );
      }
      const quote = priceItem(tariff, content);
      if (quote.priceEur !== expectedPriceEur) {
        throw notPossible(
          'priceChanged',
          `The price is now ${formatEur(quote.priceEur)}. Check it and confirm again.`,
          {quote},
        );
      }

      const batch = db.batch();
      quota.count(batch);
      const validUntil = addDays(dayOf(now), HANDOVER_DAYS);
      const trackingNumber = s10Number(
        S10_SERVICES[content.productType],
        randomDigits(8),
      );
      const submission: Submission = {
        ...slot.draftAt(quote.priceEur),
        state: 'submitted',
        handoverCode: issueCode(batch, db, {
          submissionIds: [submissionId],
          validUntil,
        }),
        validUntil,
        trackingNumber,
        shipmentId: shipmentIdOf(trackingNumber, {
          userId: uid,
          direction: 'outgoing',
        }),
      };
      const parcel = linkToOwners(
        submittedParcel(submission, trackingNumber),
        ownerOf,
      );
      await slot.commit(
        batch.create(parcels(db).doc(trackingNumber), indexed(parcel)),
        submission,
      );
      return receipt(submission, parcel, now);
    }),
);
