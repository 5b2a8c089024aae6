import type {Subject} from '../core/endpoint';
import {importPlaces} from './importPlaces';
import {getPlace, getPlaces} from './reading';
import {reportQueue} from './reportQueue';

export const placesSubject: Subject = {
  endpoints: [getPlaces, getPlace, importPlaces, reportQueue],
};
