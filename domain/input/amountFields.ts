import {mixed} from 'yup';
import {formatEur} from '../format';
import {toCents, toEur} from '../money';
import {parseCents, parseGrams, type Parsed} from './amounts';

/** A number that may arrive as typed text. Text that can't be read stays, to be explained. */
const amountField = (
  label: string,
  read: (amount: string | number) => Parsed,
) => {
  const readAny = (amount: unknown): Parsed =>
    typeof amount === 'string' || typeof amount === 'number'
      ? read(amount)
      : {problem: `${label} must be a number.`};

  return mixed<number>()
    .transform((amount: unknown) => {
      if (typeof amount === 'string' && !amount.trim()) {
        return undefined;
      }
      const parsed = readAny(amount);
      return 'value' in parsed ? parsed.value : amount;
    })
    .test('readable', (amount, {createError}) => {
      const parsed = readAny(amount ?? 0);
      return 'value' in parsed || createError({message: parsed.problem});
    });
};

export const gramsField = (label: string) =>
  amountField(label, amount =>
    // As text, the number 2.125 would read as thousands.
    parseGrams(
      typeof amount === 'number' && !Number.isInteger(amount)
        ? amount.toFixed(1)
        : String(amount),
    ),
  );

function readEuros(amount: string | number): Parsed {
  if (typeof amount === 'string') {
    const cents = parseCents(amount);
    return 'value' in cents ? {value: toEur(cents.value)} : cents;
  }
  const cents = toCents(amount);
  return cents >= 0 && Math.abs(cents - amount * 100) < 1e-6
    ? {value: toEur(cents)}
    : {problem: 'An amount is zero or more, with at most two decimals.'};
}

export const eurField = (label: string, limitEur = 100_000) =>
  amountField(label, readEuros).test(
    'max',
    `${label} can be at most ${formatEur(limitEur)}.`,
    eur => typeof eur !== 'number' || eur <= limitEur,
  );
