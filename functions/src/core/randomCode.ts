import {randomInt} from 'node:crypto';

export const randomCode = (alphabet: string, length: number) =>
  Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');

export const randomDigits = (length: number) =>
  randomCode('0123456789', length);
