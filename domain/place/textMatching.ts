import {compareText} from '../compare';
import {foldText} from '../input/text';
import type {Place} from './types';

const HOUSE_NUMBER = /^\d{1,4}[a-z]?$/;
const POSTCODE = /^\d{5}$/;

/** Each text field is a token string, as returned by `joinTokens`. */
interface IndexEntry {
  place: Place;
  name: string;
  town: string;
  allFields: string;
}

export type PlaceIndex = IndexEntry[];

/** Splits text into normalized words. A postcode such as `010 01` is one token. */
const tokenizeText = (text: string): string[] =>
  foldText(text)
    .replace(/\b(\d{3}) (\d{1,2})\b/g, '$1$2')
    .match(/[\p{L}\d]+/gu) ?? [];

// With a space around every token, `includes` can match prefixes and whole tokens.
const joinTokens = (tokens: string[]) => ` ${tokens.join(' ')} `;

const countMatches = (text: string, patterns: string[]) =>
  patterns.filter(pattern => text.includes(pattern)).length;

/** Builds the search index, sorted by name with `Žilina 2` before `Žilina 10`. */
export function indexPlaces(places: Place[]): PlaceIndex {
  return places
    .map(place => {
      const {street, number, postcode} = place.address;
      const name = joinTokens(tokenizeText(place.name));
      const town = joinTokens(tokenizeText(place.address.town));
      const address = joinTokens(
        tokenizeText(`${postcode}, ${street}, ${number}`),
      );
      const sortKey = name.replace(/\d+/g, digits => digits.padStart(6, '0'));
      return {place, name, town, allFields: name + town + address, sortKey};
    })
    .sort((a, b) => compareText(a.sortKey, b.sortKey));
}

/** Matches the places in which every token, house numbers aside, starts a word. */
function matchAllTokens(index: PlaceIndex, tokens: string[]) {
  const nonNumberTokens = tokens.filter(token => !HOUSE_NUMBER.test(token));
  const requiredTokens = nonNumberTokens.length > 0 ? nonNumberTokens : tokens;
  const requiredPrefixes = requiredTokens.map(token => ` ${token}`);
  const prefixes = tokens.map(token => ` ${token}`);
  const wholeTokens = tokens.map(token => ` ${token} `);
  const wholeQuery = joinTokens(tokens);

  return index
    .filter(({allFields}) =>
      requiredPrefixes.every(prefix => allFields.includes(prefix)),
    )
    .map(({place, name, town, allFields}) => ({
      place,
      score:
        countMatches(allFields, wholeTokens) +
        2 * countMatches(name, prefixes) +
        2 * countMatches(name, wholeTokens) +
        2 * countMatches(town, wholeTokens) +
        (name === wholeQuery ? 10 : 0) +
        (town === wholeQuery ? 5 : 0),
    }));
}

/** Postcodes that share their leading digits are in the same area. */
function scorePostcode(placePostcode: string, queryPostcode: string) {
  if (placePostcode === queryPostcode) {
    return 100;
  }
  if (placePostcode.startsWith(queryPostcode.slice(0, 3))) {
    return 2;
  }
  return placePostcode.startsWith(queryPostcode.slice(0, 2)) ? 1 : 0;
}

/** Matches the places in the town or postcode area that the tokens name. */
function matchLocality(index: PlaceIndex, tokens: string[]) {
  const wholeQuery = joinTokens(tokens);
  const postcode = tokens.find(token => POSTCODE.test(token));

  return index
    .map(({place, town}) => ({
      place,
      score:
        // By length, so that `Nová Baňa` ranks above the village `Baňa`.
        (wholeQuery.includes(town) ? town.length : 0) +
        (postcode ? scorePostcode(place.address.postcode, postcode) : 0),
    }))
    .filter(({score}) => score > 0);
}

/** Returns the places that match `query`. A higher score is a better match. */
export function matchPlaces(index: PlaceIndex, query: string) {
  const tokens = tokenizeText(query);
  if (tokens.length === 0) {
    return index.map(({place}) => ({place, score: 0}));
  }
  const matches = matchAllTokens(index, tokens);
  // Users also search by their own address, whose street may have no office.
  return matches.length > 0 ? matches : matchLocality(index, tokens);
}
