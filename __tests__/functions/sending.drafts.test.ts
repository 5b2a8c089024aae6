import {expectError} from './support/backend';
import {buildSubmitInput, setUpScenario} from './support/scenario';

const {user, submitShipment, listShipments} = setUpScenario();

const saveDraft = async (overrides = {}) =>
  (await user.call('saveDraft', buildSubmitInput(overrides))).submission;
const listSubmissions = async () =>
  (await user.call('getSubmissions')).submissions;

test('a draft has no code and no shipment', async () => {
  expect(await saveDraft()).not.toHaveProperty('handoverCode');
  expect(await listShipments()).toEqual([]);
});

test('saving a draft again removes the fields that were cleared', async () => {
  const {id} = await saveDraft({codAmountEur: 20});
  await saveDraft({submissionId: id});
  expect(await listSubmissions()).toEqual([
    expect.not.objectContaining({codAmountEur: 20}),
  ]);
});

test('submitting a draft replaces it', async () => {
  const {id} = await saveDraft();
  await submitShipment({submissionId: id});
  expect(await listSubmissions()).toMatchObject([{id, state: 'submitted'}]);
});

test('a draft cannot overwrite a submitted shipment', async () => {
  const {id} = await submitShipment();
  await expectError(
    saveDraft({submissionId: id, weightGrams: 1}),
    'alreadySubmitted',
  );
});

test('cancelling a draft deletes it', async () => {
  const {id} = await saveDraft();
  await user.call('cancelSubmission', {submissionId: id});
  expect(await listSubmissions()).toEqual([]);
});
