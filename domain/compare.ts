/** Orders by code units, which is right for days and instants, and fast on Hermes. */
export const compareText = (a = '', b = '') => Number(a > b) - Number(a < b);
