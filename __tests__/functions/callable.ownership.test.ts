import {randomUUID} from 'node:crypto';
import {expectError} from './support/backend';
import {buildSubmitInput, OFFICE, setUpScenario} from './support/scenario';

const {backend, verifyContact, recordScan, listShipments, submitShipment} =
  setUpScenario();

test.each([
  ['getShipment', 'shipmentNotFound'],
  ['updateShipment', 'shipmentNotFound'],
  ['deleteShipment', 'shipmentNotFound'],
  ['requestChange', 'shipmentNotFound'],
  ['reportNearby', 'shipmentNotFound'],
  ['confirmCode', 'contactNotFound'],
  ['removeContact', 'contactNotFound'],
  ['saveDraft', 'submissionNotFound'],
  ['submitShipment', 'submissionNotFound'],
  ['cancelSubmission', 'submissionNotFound'],
  ['createOrderList', 'submissionNotFound'],
])(
  "%s with another user's ids fails with %s and writes nothing",
  async (name, expectedCode) => {
    const contact = await verifyContact();
    await recordScan('stored');
    const [shipment] = await listShipments();
    const submission = await submitShipment();
    const otherUser = await backend.createUser();
    const databaseBefore = await backend.dumpDatabase();

    // Each call ignores the fields that it does not declare.
    const request = otherUser.call(name, {
      ...buildSubmitInput({submissionId: submission.id}),
      submissionIds: [submission.id],
      shipmentId: shipment.id,
      contactId: contact.id,
      requestId: randomUUID(),
      placeId: OFFICE.id,
      type: 'extendStorage',
      nickname: 'Mine',
      code: '123456',
    });

    await expectError(request, expectedCode);
    expect(await backend.dumpDatabase()).toEqual(databaseBefore);
  },
);
