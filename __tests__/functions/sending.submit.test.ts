import {hasWrongCheckDigit} from '@domain/shipment/trackingNumber';
import {HOUR_MS} from '@domain/time/durations';
import {
  buildTariffWithDiscount,
  PAST_LIMIT_CASES,
  WITHIN_LIMIT_CASES,
  buildContent,
} from '../support/sending';
import {expectError, getConcurrentOutcomes} from './support/backend';
import {buildSubmitInput, setUpScenario} from './support/scenario';

const {backend, operator, user, submitShipment, listShipments} =
  setUpScenario();

test('returns an unambiguous code that is valid for 30 days', async () => {
  expect(await submitShipment()).toMatchObject({
    state: 'submitted',
    handoverCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    validUntil: '2027-02-06',
  });
});

test('assigns a valid S10 tracking number', async () => {
  const {trackingNumber} = await submitShipment();
  expect(trackingNumber).toMatch(/^[A-Z]{2}\d{9}SK$/);
  expect(hasWrongCheckDigit(trackingNumber)).toBe(false);
});

test('lists the shipment as outgoing and pending', async () => {
  const {shipmentId} = await submitShipment();
  expect(await listShipments()).toMatchObject([
    {id: shipmentId, direction: 'outgoing', status: 'pending'},
  ]);
});

test('ignores a price, state or code in the input', async () => {
  const submission = await submitShipment({
    priceEur: 0,
    state: 'handedOver',
    handoverCode: 'CHOSEN',
  });
  expect(submission).toMatchObject({
    priceEur: 4.7,
    state: 'submitted',
    handoverCode: expect.not.stringContaining('CHOSEN'),
  });
});

test.each(WITHIN_LIMIT_CASES)('accepts %j', async overrides => {
  const {priceEur} = await user.call('quotePrice', buildContent(overrides));
  expect(
    await submitShipment({...overrides, expectedPriceEur: priceEur}),
  ).toMatchObject(overrides);
});

test.each(PAST_LIMIT_CASES)('rejects %j', (overrides, field, reason) =>
  expectError(submitShipment(overrides), 'invalidInput', {field, reason}),
);

test('rejects a stale price and returns the new quote', async () => {
  await operator.call('setTariff', {tariff: buildTariffWithDiscount(0.3)});
  await expectError(submitShipment(), 'priceChanged', {
    quote: {priceEur: 5.2, tariffVersion: 2},
  });
  expect(await listShipments()).toEqual([]);
});

test('concurrent calls with one id create one submission with one code', async () => {
  const input = buildSubmitInput();
  const submissions = await Promise.all(
    Array.from({length: 10}, () => submitShipment(input)),
  );
  expect(
    new Set(submissions.map(submission => submission.handoverCode)).size,
  ).toBe(1);
  expect(await listShipments()).toHaveLength(1);
});

test('concurrent calls with different ids all succeed', async () => {
  expect(await getConcurrentOutcomes(15, () => submitShipment())).toEqual(
    Array(15).fill('ok'),
  );
});

test('a retry returns the first result, even after a tariff change', async () => {
  const input = buildSubmitInput({
    recipientPhone: '0903 123 456',
    recipientEmail: null,
  });
  const firstResult = await submitShipment(input);
  await operator.call('setTariff', {tariff: buildTariffWithDiscount(0.3)});
  expect(await submitShipment(input)).toEqual(firstResult);
});

test('the same id with other content fails and returns the submission', async () => {
  const submission = await submitShipment();
  await expectError(
    submitShipment({submissionId: submission.id, weightGrams: 2600}),
    'alreadySubmitted',
    {submission},
  );
});

test('allows 300 submissions per hour', async () => {
  for (let count = 0; count < 300; count++) {
    await submitShipment();
  }
  await expectError(submitShipment(), 'hourlyLimit', {
    reason: expect.stringContaining('300'),
  });
  backend.advanceClock(HOUR_MS);
  expect((await submitShipment()).state).toBe('submitted');
}, 180_000);
