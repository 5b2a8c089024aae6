const password = 'holub-2027';

/** These exist only in the Auth emulator. */
export const LOGINS = {
  recipient: {email: 'recipient@example.sk', password, phone: '0903 123 456'},
  shop: {email: 'shop@example.sk', password},
  operator: {email: 'counter@example.sk', password},
};
