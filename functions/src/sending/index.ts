import type {Subject} from '../core/endpoint';
import {cancelSubmission, expireSubmissionsJob} from './cancel';
import {createOrderList} from './createOrderList';
import {getSubmissions} from './getSubmissions';
import {acceptHandover, findHandover} from './handover';
import {saveDraft, submitShipment} from './submit';
import {getTariff, quotePrice, setTariff} from './tariff';

export const sendingSubject: Subject = {
  endpoints: [
    getTariff,
    quotePrice,
    saveDraft,
    submitShipment,
    cancelSubmission,
    getSubmissions,
    createOrderList,
    findHandover,
    acceptHandover,
    setTariff,
  ],
  jobs: [expireSubmissionsJob],
};
