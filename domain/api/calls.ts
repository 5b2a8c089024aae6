import type {AccountCalls} from '../account/calls';
import type {ContactCalls} from '../contact/calls';
import type {NotificationCalls} from '../notification/calls';
import type {PlaceCalls} from '../place/calls';
import type {SendingCalls} from '../sending/calls';
import type {ShipmentCalls} from '../shipment/calls';

export const REGION = 'europe-west1';

type Calls = AccountCalls &
  ContactCalls &
  NotificationCalls &
  PlaceCalls &
  SendingCalls &
  ShipmentCalls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Calls[Name]['input'];
export type CallOutput<Name extends CallName> = Calls[Name]['output'];

export type Caller = <Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
) => Promise<CallOutput<Name>>;

export type Access = 'public' | 'user' | 'operator';

/** Who may make each call. The server enforces it; the app sends no token to a public one. */
export const ACCESS = {
  getPlaces: 'public',
  getPlace: 'public',

  getShipments: 'user',
  getShipment: 'user',
  addShipment: 'user',
  updateShipment: 'user',
  deleteShipment: 'user',
  requestChange: 'user',
  getContacts: 'user',
  sendCode: 'user',
  confirmCode: 'user',
  removeContact: 'user',
  getTariff: 'user',
  quotePrice: 'user',
  saveDraft: 'user',
  submitShipment: 'user',
  cancelSubmission: 'user',
  getSubmissions: 'user',
  createOrderList: 'user',
  registerDevice: 'user',
  unregisterDevice: 'user',
  reportNearby: 'user',
  deleteAccountData: 'user',

  recordParcels: 'operator',
  findHandover: 'operator',
  acceptHandover: 'operator',
  findPickup: 'operator',
  releaseParcel: 'operator',
  getChangeRequests: 'operator',
  importPlaces: 'operator',
  reportQueue: 'operator',
  setTariff: 'operator',
} as const satisfies Record<CallName, Access>;
