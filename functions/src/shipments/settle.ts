import {lostARecipient, withContactOwner} from '@domain/shipment/links';
import {contactsOf, type Parcel} from '@domain/shipment/parcel';
import {isFinished} from '@domain/shipment/status';
import type {OwnerLookup} from '../contacts/owners';
import {randomDigits} from '../core/randomCode';

const DELIVERY_NUMBER_DIGITS = 8;

export interface ParcelEdit {
  before: Parcel;
  after: Parcel;
}

export const linkToOwners = (parcel: Parcel, ownerOf: OwnerLookup) =>
  contactsOf(parcel).reduce((linked, contact) => {
    const userId = ownerOf(contact);
    return userId ? withContactOwner(linked, contact, userId) : linked;
  }, parcel);

/** Completes any edit: links the recipients, and gives a stored parcel a number that only they have seen. */
export function settle(
  {before, after}: ParcelEdit,
  ownerOf: OwnerLookup,
): Parcel {
  if (isFinished(before.status) && isFinished(after.status)) {
    return after;
  }
  const linked = linkToOwners(after, ownerOf);
  const needsNumber =
    linked.status === 'stored' &&
    (!linked.deliveryNumber || lostARecipient(before, linked));
  return needsNumber
    ? {...linked, deliveryNumber: randomDigits(DELIVERY_NUMBER_DIGITS)}
    : linked;
}
