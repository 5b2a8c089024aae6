import {compareText} from '../compare';
import {awaitsPickup, isFinished} from './status';
import type {Shipment} from './types';

// A number that was just added has no event yet, and belongs with the newest.
const lastEventTime = ({events}: Shipment) => events[0]?.time ?? '9999';

/** Ready for pickup by deadline, then under way, then finished; the newest first. */
export const byUrgency = (a: Shipment, b: Shipment) =>
  Number(awaitsPickup(b)) - Number(awaitsPickup(a)) ||
  Number(isFinished(a.status)) - Number(isFinished(b.status)) ||
  (awaitsPickup(a) ? compareText(a.storageEndsAt, b.storageEndsAt) : 0) ||
  compareText(lastEventTime(b), lastEventTime(a)) ||
  compareText(a.id, b.id);
