import type {Call, Nothing, Page} from '../api/call';
import type {Shipment} from '../shipment/types';
import type {
  Handover,
  Item,
  OrderList,
  Quote,
  Submission,
  SubmissionContent,
  Tariff,
} from './types';

export interface SendingCalls {
  getTariff: Call<Nothing, {tariff: Tariff}>;
  quotePrice: Call<Item, Quote>;
  saveDraft: Call<
    SubmissionContent & {submissionId: string},
    {submission: Submission}
  >;
  submitShipment: Call<
    SubmissionContent & {submissionId: string; expectedPriceEur: number},
    {submission: Submission; shipment: Shipment}
  >;
  cancelSubmission: Call<{submissionId: string}, {submission: Submission}>;
  getSubmissions: Call<
    Page,
    Page & {submissions: Submission[]; orderLists: OrderList[]}
  >;
  createOrderList: Call<
    {requestId: string; placeId: string; submissionIds: string[]},
    {orderList: OrderList}
  >;
  findHandover: Call<{placeId: string; code: string}, Handover>;
  acceptHandover: Call<
    {placeId: string; code: string; requestId: string},
    Handover
  >;
  setTariff: Call<{tariff: Omit<Tariff, 'version'>}, {tariffVersion: number}>;
}
