import {accountSubject} from './account';
import {contactsSubject} from './contacts';
import {toCallable} from './core/callable';
import {toScheduled} from './core/scheduled';
import type {Services} from './core/services';
import {notificationsSubject} from './notifications';
import {placesSubject} from './places';
import {sendingSubject} from './sending';
import {shipmentsSubject} from './shipments';

const subjects = [
  accountSubject,
  contactsSubject,
  notificationsSubject,
  placesSubject,
  sendingSubject,
  shipmentsSubject,
];

const endpoints = subjects.flatMap(subject => subject.endpoints);
export const jobs = subjects.flatMap(subject => subject.jobs ?? []);

/** Every Cloud Function by name, running on the services that are handed in. */
export const createFunctions = (services: Services) => ({
  ...Object.fromEntries(
    endpoints.map(endpoint => [endpoint.name, toCallable(endpoint, services)]),
  ),
  ...Object.fromEntries(
    jobs.map(job => [job.name, toScheduled(job, services)]),
  ),
});
