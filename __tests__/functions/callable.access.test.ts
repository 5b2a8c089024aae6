import {object} from 'yup';
import {addressField} from '@domain/address';
import {textField} from '@domain/input/fields';
import {toCallable} from '../../functions/src/core/callable';
import {refusalOf, setUpBackend} from './support/backend';

const backend = setUpBackend();

const echo = (name, rawToken, data: unknown = {}): Promise<any> =>
  toCallable(
    {
      name,
      schema: object({note: textField('The note'), to: addressField('To')}),
      handle: async (input, {uid}: any) => ({input, uid}),
    },
    {db: backend.db, auth: backend.auth, clock: {now: async () => new Date()}},
  ).run({data, auth: rawToken && {uid: 'claimed', rawToken}} as any);

test('the user id comes from the verified token', async () => {
  const user = await backend.newUser();
  expect((await echo('getShipments', user.token)).uid).toBe(user.uid);
});

test.each([undefined, 'not-a-token'])(
  'the token %s is refused',
  async token => {
    expect((await refusalOf(echo('getShipments', token))).code).toBe(
      'unauthenticated',
    );
  },
);

test('a deleted login’s token is refused', async () => {
  const user = await backend.newUser();
  await backend.auth.deleteUser(user.uid);
  expect((await refusalOf(echo('getShipments', user.token))).code).toBe(
    'unauthenticated',
  );
});

test('an operator call needs the role', async () => {
  const user = await backend.newUser();
  const operator = await backend.newOperator();
  expect((await refusalOf(echo('setTariff', user.token))).code).toBe(
    'operatorOnly',
  );
  expect((await echo('setTariff', operator.token)).uid).toBe(operator.uid);
});

test('input arrives clean: no nulls, unknown fields or hidden characters', async () => {
  expect(
    await echo('getPlaces', undefined, {
      note: ' a\u200B\u00A0 b\n',
      to: null,
      extra: 1,
    }),
  ).toStrictEqual({input: {note: 'a b'}});
});

test('a refusal names the field and the limit', async () => {
  expect(
    await refusalOf(echo('getPlaces', undefined, {note: 'x'.repeat(101)})),
  ).toEqual({
    code: 'invalidInput',
    field: 'note',
    reason: 'The note can have at most 100 characters.',
  });
});

test.each([['text'], [[]], [7], [{note: 7}], [{to: 'Žilina'}]])(
  'the mistyped input %j is refused',
  async data => {
    expect((await refusalOf(echo('getPlaces', undefined, data))).code).toBe(
      'invalidInput',
    );
  },
);
