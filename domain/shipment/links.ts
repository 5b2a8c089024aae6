import {contactsOf, type Link, type Parcel} from './parcel';
import type {Direction, ShipmentRole} from './types';

export const shipmentIdOf = (
  trackingNumber: string,
  {direction, userId}: Pick<Link, 'direction' | 'userId'>,
) => `${trackingNumber}_${direction}_${userId}`;

export const trackingNumberIn = (shipmentId: string) =>
  shipmentId.replace(/_.*/, '');

export const findLink = (
  parcel: Parcel,
  userId: string,
  direction: Direction,
) =>
  parcel.links.find(
    link => link.userId === userId && link.direction === direction,
  );

export const liveLinks = (parcel: Parcel) =>
  parcel.links.filter(link => !link.deleted);

/** Adds a link, or replaces that user's link in the same direction. */
export function withLink(parcel: Parcel, link: Link): Parcel {
  const replaced = findLink(parcel, link.userId, link.direction);
  return {
    ...parcel,
    links: [...parcel.links.filter(other => other !== replaced), link],
  };
}

/** Knowing a tracking number makes a follower. Only a proved contact makes a recipient. */
export function roleOf(parcel: Parcel, link: Link): ShipmentRole {
  if (link.direction === 'outgoing') {
    return 'sender';
  }
  return contactsOf(parcel).some(contact =>
    link.provedContacts.includes(contact),
  )
    ? 'recipient'
    : 'follower';
}

/** Links the parcel to a contact's owner, and takes that contact from everyone else. */
export function withContactOwner(
  parcel: Parcel,
  contact: string,
  userId: string,
): Parcel {
  const link = findLink(parcel, userId, 'incoming') ?? {
    userId,
    direction: 'incoming',
    source: 'auto',
    provedContacts: [],
  };
  if (link.provedContacts.includes(contact)) {
    return parcel;
  }
  const links = parcel.links.map(other => ({
    ...other,
    provedContacts: other.provedContacts.filter(proved => proved !== contact),
  }));
  return withLink(
    {...parcel, links},
    {...link, provedContacts: [...link.provedContacts, contact]},
  );
}

const recipientsOf = (parcel: Parcel) =>
  parcel.links
    .filter(link => roleOf(parcel, link) === 'recipient')
    .map(link => link.userId);

/** Whether someone who could see the delivery number no longer may. */
export const lostARecipient = (before: Parcel, after: Parcel) =>
  recipientsOf(before).some(userId => !recipientsOf(after).includes(userId));
