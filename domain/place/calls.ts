import type {Call, Nothing} from '../api/call';
import type {Place, PlaceQuery, PlaceUpdate, Position} from './types';

export interface PlaceCalls {
  getPlaces: Call<PlaceQuery, {places: Place[]}>;
  getPlace: Call<{placeId: string} & Partial<Position>, {place: Place}>;
  importPlaces: Call<{places: PlaceUpdate[]}, {imported: number}>;
  reportQueue: Call<{placeId: string; count: number}, Nothing>;
}
