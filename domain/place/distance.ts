import haversineDistance from 'haversine-distance';
import type {Position} from './types';

const NEARBY_METERS = 300;

export const getDistanceMeters = (from: Position, to: Position) =>
  Math.round(haversineDistance(from, to));

export const isNearby = (from: Position, to: Position) =>
  getDistanceMeters(from, to) <= NEARBY_METERS;

export const positionIn = ({lat, lon}: Partial<Position>) =>
  lat === undefined || lon === undefined ? undefined : {lat, lon};

export const formatDistance = (meters: number) =>
  meters < 995
    ? `${Math.round(meters / 10) * 10} m`
    : `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
