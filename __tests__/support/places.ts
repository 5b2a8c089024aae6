import type {Place} from '@domain/place/types';

/** An office that is open on weekdays from 08:00 to 18:00. */
export const buildPlace = (overrides: Partial<Place> = {}): Place => ({
  id: 'zilina-1',
  type: 'office',
  name: 'Žilina 1',
  lat: 49.2231,
  lon: 18.7394,
  address: {
    name: overrides.name ?? 'Žilina 1',
    street: 'Sládkovičova',
    number: '14',
    town: 'Žilina',
    postcode: '01001',
    country: 'SK',
  },
  weeklyHours: [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    open: '08:00',
    close: '18:00',
  })),
  temporaryChanges: [],
  services: ['Parcel pickup'],
  hasCallingSystem: true,
  ...overrides,
});
