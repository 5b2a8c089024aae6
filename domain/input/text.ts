// Soft hyphen, zero-width and direction marks: they ride along with pasted text.
// The zero-width joiner is left to `compact`, since emoji are built with it.
const INVISIBLE =
  /[\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// eslint-disable-next-line no-control-regex
const BLANKS = /[\s\u0000-\u001F\u007F-\u009F]+/g;
// Half of an emoji, left by a cut, can't be stored as UTF-8.
const LONE_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** One line of text as the person saw it: nothing hidden, single spaces. */
export const cleanText = (text: string) =>
  text
    .replace(LONE_SURROGATE, '$1')
    .replace(INVISIBLE, '')
    .replace(BLANKS, ' ')
    .trim()
    .normalize('NFC');

/** A code or number as it travels: upper case, without spaces or dashes. */
export const compact = (text: string) =>
  cleanText(text)
    .normalize('NFKC')
    .replace(/[ \u2010-\u2015-]|\u200D/g, '')
    .toUpperCase();

/** Text for comparing and searching: no case, no accents. */
export const foldText = (text: string) =>
  cleanText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
