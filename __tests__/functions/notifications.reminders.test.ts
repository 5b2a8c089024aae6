import {createScanEvent} from '../../dev/client/scans';
import {PHONE} from '../support/parcels';
import {OFFICE, setUpScenario} from './support/scenario';

const {
  backend,
  operator,
  user,
  verifyContact,
  registerDevice,
  recordScan,
  listShipments,
  requestChange,
  getPushMessages,
} = setUpScenario();

const runReminders = () => backend.runJob('storageReminders');
const countReminders = () => getPushMessages('storageEnd').length;

/** Runs the job daily from 7 to 18 January and returns the days with a reminder. */
async function getReminderDays() {
  const days = [];
  for (let day = 7; day <= 18; day++) {
    const previousCount = countReminders();
    backend.setClock(`2027-01-${String(day).padStart(2, '0')}T08:00:00Z`);
    await runReminders();
    if (countReminders() > previousCount) {
      days.push(day);
    }
  }
  return days;
}

beforeEach(async () => {
  await verifyContact();
  await recordScan('stored', {storageEndsAt: '2027-01-09'});
  await registerDevice();
});

test('the job is scheduled for 09:00 in Bratislava', () => {
  expect(
    backend.functions.storageReminders.__endpoint.scheduleTrigger,
  ).toMatchObject({schedule: '0 9 * * *', timeZone: 'Europe/Bratislava'});
});

test('reminds two days and one day before the end', async () => {
  expect(await getReminderDays()).toEqual([7, 8]);
});

test('reminders follow an extension', async () => {
  const [{id}] = await listShipments();
  await requestChange(id, {type: 'extendStorage'});
  expect(await getReminderDays()).toEqual([14, 15]);
});

test('concurrent runs send one reminder', async () => {
  await Promise.all([runReminders(), runReminders()]);
  expect(countReminders()).toBe(1);
});

test('reminders obey their switch', async () => {
  await backend.db
    .doc(`notificationPrefs/${user.uid}`)
    .set({storageEnd: false});
  await runReminders();
  expect(countReminders()).toBe(0);
});

test('a failed reminder is sent by the next run', async () => {
  backend.push.send.mockRejectedValueOnce(new Error('Push unavailable'));
  await expect(runReminders()).rejects.toThrow();
  backend.push.send.mockClear();
  await runReminders();
  expect(countReminders()).toBe(1);
});

test('one failure does not stop the remaining pages', async () => {
  const events = [
    createScanEvent('stored', OFFICE, {storageEndsAt: '2027-01-09'}),
  ];
  await operator.call('recordParcels', {
    parcels: Array.from({length: 249}, (_, index) => ({
      trackingNumber: String(1_000_000_000 + index),
      recipientPhone: PHONE,
      events,
    })),
  });
  backend.push.send.mockRejectedValueOnce(new Error('Push unavailable'));

  await expect(runReminders()).rejects.toThrow();

  expect(countReminders()).toBe(250);
});
