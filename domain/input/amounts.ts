import {cleanText} from './text';

/** A whole number, or what to tell the person who typed something else. */
export type Parsed = {value: number} | {problem: string};

const digitsOf = (text: string) => Number(text.replace(/\D/g, ''));

/** Grams from `2500`, `2 500`, `2,500`, `2.500 g` or `2,5 kg`. */
export function parseGrams(typed: string): Parsed {
  const text = cleanText(typed).toLowerCase();
  const [, kilos, fraction = ''] =
    /^(\d+)(?:[.,](\d{1,3}))? ?kg$/.exec(text) ?? [];
  if (kilos) {
    return {value: Number(kilos + fraction.padEnd(3, '0'))};
  }
  const grams = text.replace(/ ?g(rams?)?$/, '');
  return /^(\d+|[1-9]\d{0,2}([ .,']\d{3})+)$/.test(grams)
    ? {value: digitsOf(grams)}
    : {problem: 'Enter whole grams, such as 2500, or add the unit: 2,5 kg.'};
}

const MONEY_FORMS = [
  /^(\d+|\d{1,3}(?:[ ']\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
];

/** Cents from `19,99`, `19.99 €`, `20,-`, `1 500` or `1,500.00`. */
export function parseCents(typed: string): Parsed {
  const text = cleanText(typed)
    .replace(/^(€|eur) ?| ?(€|eur(os?)?)$/i, '')
    .replace(/[.,][-–]$/, '');
  if (/^\d{1,3}[.,]\d{3}$/.test(text)) {
    return {
      problem:
        'This can be read two ways. Write thousands as 1500 and cents as 1,50.',
    };
  }
  const [, euros, cents = ''] =
    MONEY_FORMS.map(form => form.exec(text)).find(Boolean) ?? [];
  return euros
    ? {value: digitsOf(euros + cents.padEnd(2, '0'))}
    : {problem: 'Enter euros with at most two decimals, such as 19,99.'};
}
