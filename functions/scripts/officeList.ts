import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {compareText} from '@domain/compare';
import {placeUpdateSchema, timeField} from '@domain/place/schemas';
import type {PlaceUpdate} from '@domain/place/types';
import {parseInput} from '../src/core/parseInput';

const WEEKDAYS = [
  'PONDELOK',
  'UTOROK',
  'STREDA',
  'STVRTOK',
  'PIATOK',
  'SOBOTA',
  'NEDELA',
];
const LOCKER_SERVICE = 'BBOX';

type TextFields = Record<string, string | undefined>;

interface OfficeRecord {
  ID?: string;
  NAZOV?: string;
  PSC?: string;
  ADRESA?: TextFields;
  GPS?: TextFields;
  SLUZBY?: {SLUZBA?: TextFields[]};
  HODINY_PRE_VEREJNOST?: Record<string, TextFields | undefined>;
}

const parser = new XMLParser({
  removeNSPrefix: true,
  // Numeric parsing would strip the leading zeros of postcodes.
  parseTagValue: false,
  htmlEntities: true,
  isArray: name => name === 'POSTA' || name === 'SLUZBA',
});

function readTimeRange(dayName: string, day: TextFields, prefix: string) {
  const [from, to] = ['OD', 'DO'].map(end => {
    const time = day[prefix + end];
    if (!timeField.isValidSync(time)) {
      throw new Error(
        `${dayName} ${prefix + end} is "${time}", not a time such as 08:00.`,
      );
    }
    return timeField.cast(time);
  });
  if (!from && !to) {
    return [];
  }
  if (!from || !to || from > to) {
    throw new Error(`${dayName} needs ${prefix}OD and a later ${prefix}DO.`);
  }
  return [{from, to}];
}

/** Splits a day's opening range into intervals at its breaks. */
function readDay(dayName: string, day: TextFields = {}) {
  if (Array.isArray(day)) {
    throw new Error(`${dayName} is given twice.`);
  }
  const breaks = ['PRESTAVKA1_', 'PRESTAVKA2_']
    .flatMap(prefix => readTimeRange(dayName, day, prefix))
    .sort((a, b) => compareText(a.from, b.from));

  return readTimeRange(dayName, day, '').flatMap(({from, to}) => {
    let open = from;
    return [
      ...breaks.filter(
        breakRange => breakRange.from < breakRange.to && breakRange.from < to,
      ),
      {from: to, to},
    ].flatMap(breakRange => {
      const interval = {open, close: breakRange.from};
      open = breakRange.to > open ? breakRange.to : open;
      return interval.open < interval.close ? [interval] : [];
    });
  });
}

function readDegrees(gps: TextFields | undefined, name: string) {
  const degrees = Number(String(gps?.[name]).replace(',', '.'));
  if (!degrees) {
    throw new Error(`GPS ${name} is missing or not a number.`);
  }
  return degrees;
}

// `hasCallingSystem` and `temporaryChanges` are omitted, so a merge preserves
// them.
function toPlace({
  ID,
  NAZOV,
  PSC,
  ADRESA,
  GPS,
  SLUZBY,
  HODINY_PRE_VEREJNOST,
}: OfficeRecord): PlaceUpdate {
  if (!NAZOV) {
    throw new Error('NAZOV is missing.');
  }
  const services = SLUZBY?.SLUZBA ?? [];
  return parseInput(placeUpdateSchema, {
    id: ID,
    name: NAZOV,
    type: services.some(service => service.KOD === LOCKER_SERVICE)
      ? 'locker'
      : 'office',
    lat: readDegrees(GPS, 'LATITUDE'),
    lon: readDegrees(GPS, 'LONGITUDE'),
    address: {
      name: NAZOV,
      street: ADRESA?.ULICA,
      number: ADRESA?.CISLO,
      town: ADRESA?.OBEC,
      postcode: PSC,
    },
    services: services.flatMap(service => service.NAZOV || []),
    weeklyHours: WEEKDAYS.flatMap((name, index) =>
      readDay(name, HODINY_PRE_VEREJNOST?.[name]).map(interval => ({
        ...interval,
        weekday: index + 1,
      })),
    ),
  });
}

/**
 * Parses the office XML. Invalid records are listed in `recordErrors`;
 * malformed XML throws.
 */
export function parseOfficeList(text: string) {
  const xml = text.trim();
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(
      `The file is not well-formed XML, so nothing was imported. Line ${validation.err.line}: ${validation.err.msg}`,
    );
  }
  const records: OfficeRecord[] | undefined = parser.parse(xml).POSTY?.POSTA;
  if (!records) {
    throw new Error(
      'The file has no POSTA records inside POSTY, so nothing was imported.',
    );
  }

  const places = new Map<string, PlaceUpdate>();
  const recordErrors: string[] = [];
  for (const [index, record] of records.entries()) {
    try {
      const place = toPlace(record);
      if (places.has(place.id)) {
        throw new Error('An earlier record has the same ID.');
      }
      places.set(place.id, place);
    } catch (error) {
      recordErrors.push(
        `record ${index + 1} (ID ${record.ID || 'missing'}, ${record.NAZOV || 'no name'}): ${(error as Error).message}`,
      );
    }
  }
  return {places: [...places.values()], recordErrors};
}
