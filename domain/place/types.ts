import type {Address} from '../address';
import type {Day, Instant, TimeOfDay} from '../time/types';

export const PLACE_TYPES = ['office', 'locker'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export interface Position {
  lat: number;
  lon: number;
}

/** One open interval. A weekday with a break has several. */
export interface WeeklyHours {
  weekday: number;
  open: TimeOfDay;
  close: TimeOfDay;
}

/** Replaces a day's hours. Without times it means closed. */
export interface TemporaryChange {
  date: Day;
  open?: TimeOfDay;
  close?: TimeOfDay;
  note: string;
}

export interface Place extends Position {
  id: string;
  type: PlaceType;
  name: string;
  address: Address;
  weeklyHours: WeeklyHours[];
  temporaryChanges: TemporaryChange[];
  services: string[];
  hasCallingSystem: boolean;
  queueCount?: number;
  queueUpdatedAt?: Instant;
  /** Only when the request gave a position. */
  distanceMeters?: number;
}

export interface PlaceQuery extends Partial<Position> {
  query?: string;
  types?: PlaceType[];
  openNow?: boolean;
  hasCallingSystem?: boolean;
  limit?: number;
}

/** Fields left out keep their value. */
export type PlaceUpdate = Pick<Place, 'id'> &
  Partial<Omit<Place, 'queueCount' | 'queueUpdatedAt' | 'distanceMeters'>>;
