import {compareText} from '../compare';
import {foldText} from '../input/text';
import {getDistanceMeters, positionIn} from './distance';
import {isOpenAt} from './hours';
import type {Place, PlaceQuery} from './types';

const DEFAULT_LIMIT = 50;

const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/\b(\d{3}) (\d{1,2})\b/g, '$1$2')
    .match(/[\p{L}\d]+/gu) ?? [];

// With a space on each side of every word, `includes` finds whole words and beginnings.
const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

interface Entry {
  place: Place;
  name: string;
  town: string;
  all: string;
}

export type PlaceIndex = Entry[];

/** Prepares places for searching, in order of name with `Žilina 2` before `Žilina 10`. */
export function indexPlaces(places: Place[]): PlaceIndex {
  return places
    .map(place => {
      const {street, number, postcode} = place.address;
      const name = spaced(place.name);
      const town = spaced(place.address.town);
      const all = name + town + spaced(`${postcode}, ${street}, ${number}`);
      return {
        place,
        name,
        town,
        all,
        order: name.replace(/\d+/g, digits => digits.padStart(6, '0')),
      };
    })
    .sort((a, b) => compareText(a.order, b.order));
}

/** Scores entries against a query. Zero is no match. */
function scorerFor(query: string) {
  const words = wordsOf(query);
  const beginnings = words.map(word => ` ${word}`);
  const wholeWords = words.map(word => ` ${word} `);
  // People search by their own address, whose house number no office shares.
  const telling = beginnings.filter(word => !/^ \d{1,4}[a-z]?$/.test(word));
  const required = telling.length > 0 ? telling : beginnings;
  const wholeName = spaced(query);
  const hits = (text: string, needles: string[]) =>
    needles.filter(needle => text.includes(needle)).length;

  return ({name, town, all}: Entry) =>
    required.every(word => all.includes(word))
      ? 1 +
        hits(all, wholeWords) +
        2 *
          (hits(name, beginnings) +
            hits(name, wholeWords) +
            hits(town, wholeWords)) +
        (name === wholeName ? 10 : 0) +
        (town === wholeName ? 5 : 0)
      : 0;
}

/** Returns up to `request.limit` places, ordered by match score, then by distance. */
export function searchPlaces(
  index: PlaceIndex,
  request: PlaceQuery,
  now: Date,
): Place[] {
  const {
    query = '',
    types = [],
    openNow,
    hasCallingSystem,
    limit = DEFAULT_LIMIT,
  } = request;
  const origin = positionIn(request);
  const getScore = scorerFor(query);
  const isOpen = isOpenAt(now);

  const candidates = index
    .filter(
      ({place}) =>
        (types.length === 0 || types.includes(place.type)) &&
        (!hasCallingSystem || place.hasCallingSystem),
    )
    .map(entry => ({place: entry.place, score: query ? getScore(entry) : 1}))
    .filter(({score}) => score > 0)
    .map(({place, score}) => ({
      place,
      score,
      meters: origin ? getDistanceMeters(origin, place) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.meters - b.meters);

  // Opening hours are the slowest filter, so it runs only until `limit` is reached.
  const places: Place[] = [];
  for (const {place, meters} of candidates) {
    if (places.length === limit) {
      break;
    }
    if (!openNow || isOpen(place)) {
      places.push({...place, distanceMeters: origin && meters});
    }
  }
  return places;
}
