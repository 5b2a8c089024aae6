// Amounts travel as euros, and all arithmetic is in whole cents.
export const toCents = (eur: number) => Math.round(eur * 100);

export const toEur = (cents: number) => cents / 100;

export const sumEur = (amounts: number[]) =>
  toEur(amounts.reduce((cents, eur) => cents + toCents(eur), 0));
