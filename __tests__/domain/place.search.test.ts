import {searchPlaces} from '@domain/place/search';
import {indexPlaces} from '@domain/place/textMatching';
import {SAMPLE_PLACES} from '../../dev/sample/places';

const INDEX = indexPlaces(SAMPLE_PLACES);
const LUNCH_BREAK = new Date('2027-01-07T11:30:00Z');

const searchNames = request =>
  searchPlaces(INDEX, request, LUNCH_BREAK).map(place => place.name);

test.each(['zilina', 'ŽILINA', 'Z\u030Cilina', ' zil '])(
  '%j finds the places in Žilina',
  query => {
    expect(searchNames({query}).sort()).toEqual([
      'Box Žilina Station',
      'Žilina 1',
      'Žilina 8',
    ]);
  },
);

test.each([
  'obchodna zilina',
  'Žilina, Obchodná 77',
  '010 08',
  '01008',
  'zilina 8',
])('%j ranks Žilina 8 first', query => {
  expect(searchNames({query})[0]).toBe('Žilina 8');
});

test('an unknown town finds nothing', () => {
  expect(searchNames({query: 'Atlantis'})).toEqual([]);
});

test('a position sorts by distance', () => {
  expect(searchNames({lat: 49.2268, lon: 18.7459, limit: 3})).toEqual([
    'Box Žilina Station',
    'Žilina 1',
    'Žilina 8',
  ]);
});

test.each([
  [{types: ['locker']}, ['Box Žilina Station']],
  [{types: ['office']}, ['Žilina 1', 'Žilina 8']],
  [{hasCallingSystem: true}, ['Žilina 1']],
  [{openNow: true}, ['Box Žilina Station', 'Žilina 1']],
])('the filter %j returns %j', (filter, expectedNames) => {
  expect(searchNames({query: 'zilina', ...filter}).sort()).toEqual(
    expectedNames,
  );
});

describe('an address without an office', () => {
  test.each(['Bottova 12, Žilina', 'pošta Žilina'])(
    '%j finds the places of that town',
    query => {
      expect(searchNames({query}).sort()).toEqual([
        'Box Žilina Station',
        'Žilina 1',
        'Žilina 8',
      ]);
    },
  );

  test('an unknown postcode finds the nearest postcode area first', () => {
    expect(searchNames({query: '013 99'})[0]).toBe('Čičmany');
  });

  test('the place with the same postcode ranks first', () => {
    expect(searchNames({query: 'Ružová 5, 010 08 Žilina'})[0]).toBe('Žilina 8');
  });
});
