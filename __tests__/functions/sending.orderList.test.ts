import {randomUUID} from 'node:crypto';
import {expectError} from './support/backend';
import {
  buildSubmitInput,
  OFFICE,
  OTHER_OFFICE,
  setUpScenario,
} from './support/scenario';

const {backend, user, submitShipment, acceptHandover} = setUpScenario();

let submissions;

async function createOrderList(overrides = {}) {
  const {orderList} = await user.call('createOrderList', {
    requestId: randomUUID(),
    placeId: OFFICE.id,
    submissionIds: submissions.map(({id}) => id),
    ...overrides,
  });
  return orderList;
}

const listOrderLists = async () =>
  (await user.call('getSubmissions')).orderLists;

beforeEach(async () => {
  submissions = [await submitShipment(), await submitShipment()];
});

test('the counter accepts every item by the list code', async () => {
  const {code} = await createOrderList();
  expect(await acceptHandover(code)).toMatchObject({
    submissions: [{state: 'handedOver'}, {state: 'handedOver'}],
    totalEur: 9.4,
  });
});

test('an item cancelled after the list was created is skipped', async () => {
  const {code} = await createOrderList();
  await user.call('cancelSubmission', {submissionId: submissions[0].id});
  expect(await acceptHandover(code)).toMatchObject({
    submissions: [{id: submissions[1].id}],
    totalEur: 4.7,
  });
});

test('concurrent calls with one requestId create one list', async () => {
  const requestId = randomUUID();
  const [orderList] = await Promise.all([
    createOrderList({requestId}),
    createOrderList({requestId}),
  ]);
  expect(await listOrderLists()).toEqual([orderList]);
});

test('the same items and office under a new requestId return the existing list', async () => {
  const orderList = await createOrderList();
  submissions.reverse();
  expect(await createOrderList()).toEqual(orderList);
});

test('a different selection creates another list', async () => {
  await createOrderList();
  await createOrderList({submissionIds: [submissions[0].id]});
  expect(await listOrderLists()).toHaveLength(2);
});

test('the list code is rejected at another office', async () => {
  const {code} = await createOrderList();
  await expectError(
    acceptHandover(code, {placeId: OTHER_OFFICE.id}),
    'wrongPlace',
  );
});

test('the list code expires at midnight in Bratislava', async () => {
  const {code, expiresAt} = await createOrderList();
  backend.setClock('2027-01-07T23:00:00Z');
  expect(expiresAt).toBe('2027-01-07T22:59:59.999Z');
  await expectError(acceptHandover(code), 'codeExpired');
});

test('an item keeps its own code after the list expires', async () => {
  await createOrderList();
  backend.setClock('2027-01-08T09:00:00Z');
  expect(
    (await acceptHandover(submissions[0].handoverCode)).submissions,
  ).toHaveLength(1);
});

test('an office without a calling system is rejected', () =>
  expectError(createOrderList({placeId: OTHER_OFFICE.id}), 'noCallingSystem'));

test('a draft is rejected', async () => {
  const {submission: draft} = await user.call('saveDraft', buildSubmitInput());
  await expectError(
    createOrderList({submissionIds: [draft.id]}),
    'notSubmitted',
  );
});

test('a list of 20 items is accepted', async () => {
  while (submissions.length < 20) {
    submissions.push(await submitShipment());
  }
  expect((await createOrderList()).submissionIds).toHaveLength(20);
});

test.each([0, 21])('a list of %i items is rejected', length =>
  expectError(
    createOrderList({submissionIds: Array.from({length}, () => randomUUID())}),
    'invalidInput',
    {field: 'submissionIds'},
  ),
);
