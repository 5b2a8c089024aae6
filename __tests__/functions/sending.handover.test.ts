import {randomUUID} from 'node:crypto';
import {formatCode} from '@domain/format';
import {expectError, getConcurrentOutcomes} from './support/backend';
import {OFFICE, setUpScenario} from './support/scenario';

const LAST_VALID_TIME = '2027-02-06T22:59:59Z';
const FIRST_EXPIRED_TIME = '2027-02-06T23:00:00Z';

const {
  backend,
  operator,
  user,
  submitShipment,
  acceptHandover,
  listShipments,
  recordScan,
} = setUpScenario();

let submission;

const cancelSubmission = () =>
  user.call('cancelSubmission', {submissionId: submission.id});

async function getStates() {
  const {submissions} = await user.call('getSubmissions');
  const [shipment] = await listShipments();
  return {submission: submissions[0].state, shipment: shipment.status};
}

beforeEach(async () => {
  submission = await submitShipment();
});

test('findHandover accepts the code as displayed, in lower case', async () => {
  const code = formatCode(submission.handoverCode).toLowerCase();
  expect(
    await operator.call('findHandover', {placeId: OFFICE.id, code}),
  ).toEqual({submissions: [submission], totalEur: 4.7});
});

test('acceptHandover updates the submission and its shipment', async () => {
  await acceptHandover(submission.handoverCode);
  expect(await getStates()).toEqual({
    submission: 'handedOver',
    shipment: 'accepted',
  });
});

test('a code works once, also under concurrent requests', async () => {
  const outcomes = await getConcurrentOutcomes(2, () =>
    acceptHandover(submission.handoverCode),
  );
  expect(outcomes.sort()).toEqual(['codeUsed', 'ok']);
});

test('a retry with the same requestId returns the first result', async () => {
  const requestId = randomUUID();
  const firstResult = await acceptHandover(submission.handoverCode, {
    requestId,
  });
  expect(await acceptHandover(submission.handoverCode, {requestId})).toEqual(
    firstResult,
  );
});

test('a requestId cannot be reused for another code', async () => {
  const requestId = randomUUID();
  const otherSubmission = await submitShipment();
  await acceptHandover(submission.handoverCode, {requestId});
  await expectError(
    acceptHandover(otherSubmission.handoverCode, {requestId}),
    'requestIdReused',
  );
});

test('an unknown code is rejected', () =>
  expectError(acceptHandover('22222222'), 'codeNotFound'));

describe('cancellation', () => {
  test('cancels the submission and its shipment', async () => {
    await cancelSubmission();
    expect(await getStates()).toEqual({
      submission: 'cancelled',
      shipment: 'cancelled',
    });
  });

  test('invalidates the code', async () => {
    await cancelSubmission();
    await expectError(acceptHandover(submission.handoverCode), 'codeCancelled');
  });

  test('is rejected after handover', async () => {
    await acceptHandover(submission.handoverCode);
    await expectError(cancelSubmission(), 'alreadyHandedOver');
  });
});

describe('expiry', () => {
  test('the code works until the end of the 30th day', async () => {
    backend.setClock(LAST_VALID_TIME);
    expect(
      (await acceptHandover(submission.handoverCode)).submissions,
    ).toHaveLength(1);
  });

  test('the code is rejected after the 30th day', async () => {
    backend.setClock(FIRST_EXPIRED_TIME);
    await expectError(acceptHandover(submission.handoverCode), 'codeExpired');
  });

  test('reads report the cancellation before the job has run', async () => {
    backend.setClock(FIRST_EXPIRED_TIME);
    expect(await getStates()).toEqual({
      submission: 'cancelled',
      shipment: 'cancelled',
    });
  });

  test.each([
    [LAST_VALID_TIME, {submission: 'submitted', shipment: 'pending'}],
    [FIRST_EXPIRED_TIME, {submission: 'cancelled', shipment: 'cancelled'}],
  ])('the job at %s stores %j', async (jobTime, expectedStates) => {
    backend.setClock(jobTime);
    await backend.runJob('expireSubmissions');
    backend.setClock(LAST_VALID_TIME);
    expect(await getStates()).toEqual(expectedStates);
  });

  test('the job does not cancel a parcel that the operator has scanned', async () => {
    await recordScan('inTransit', {trackingNumber: submission.trackingNumber});
    backend.setClock(FIRST_EXPIRED_TIME);
    await backend.runJob('expireSubmissions');
    expect(await getStates()).toEqual({
      submission: 'handedOver',
      shipment: 'inTransit',
    });
  });
});
