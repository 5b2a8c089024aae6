import {byUrgency} from '@domain/shipment/order';

const buildShipment = (id, status, eventDate, storageEndsAt?): any => ({
  id,
  status,
  storageEndsAt,
  direction: 'incoming',
  events: [{time: `${eventDate}T09:00:00.000Z`}],
});

test('sorts stored items by deadline, then active items, then finished items', () => {
  const shipments = [
    buildShipment('delivered', 'delivered', '2027-01-07'),
    buildShipment('older', 'inTransit', '2027-01-05'),
    buildShipment('later deadline', 'stored', '2027-01-04', '2027-01-12'),
    buildShipment('newer', 'accepted', '2027-01-06'),
    buildShipment('earlier deadline', 'stored', '2027-01-01', '2027-01-09'),
  ];
  expect(shipments.sort(byUrgency).map(shipment => shipment.id)).toEqual([
    'earlier deadline',
    'later deadline',
    'newer',
    'older',
    'delivered',
  ]);
});
