import {getDistance} from 'geolib';
import type {Position} from './types';

const NEARBY_METERS = 300;

export const metersBetween = (from: Position, to: Position) =>
  getDistance([from.lon, from.lat], [to.lon, to.lat]);

export const isNearby = (from: Position, to: Position) =>
  metersBetween(from, to) <= NEARBY_METERS;

export const positionIn = ({lat, lon}: Partial<Position>) =>
  lat === undefined || lon === undefined ? undefined : {lat, lon};

export const formatDistance = (meters: number) =>
  meters < 995
    ? `${Math.round(meters / 10) * 10} m`
    : `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
