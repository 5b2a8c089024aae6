import BarcodeIcon from 'lucide-react-native/icons/barcode';
import {memo} from 'react';
import {IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useAppNavigation} from '@/shared/navigation/routes';
import {LinkRow} from '@/shared/ui/LinkRow';
import {
  getShipmentAppearance,
  SCOPE_LABELS,
  getShipmentTitle,
} from '../model/appearance';
import {useDeliveryNumber, type CachedShipment} from '../model/store';
import {StatusLine} from './StatusLine';
import {StorageLine} from './StorageLine';

export const ShipmentCard = memo(
  ({shipment, now}: {shipment: CachedShipment; now: Date}) => {
    const navigation = useAppNavigation();
    const collectable = useDeliveryNumber(shipment) !== undefined;
    const params = {shipmentId: shipment.id};

    return (
      <Card testID={`shipment-${shipment.trackingNumber}`} className="mb-3">
        <LinkRow
          title={getShipmentTitle(shipment)}
          subtitle={
            shipment.nickname
              ? shipment.trackingNumber
              : SCOPE_LABELS[shipment.carrierScope]
          }
          leading={<IconBadge {...getShipmentAppearance(shipment)} />}
          onPress={() => navigation.navigate('Shipment', params)}>
          <StatusLine shipment={shipment} now={now} />
          <StorageLine shipment={shipment} now={now} />
        </LinkRow>
        {collectable && (
          <Button
            variant="amber"
            icon={BarcodeIcon}
            label="Show delivery number"
            onPress={() => navigation.navigate('DeliveryNumber', params)}
          />
        )}
      </Card>
    );
  },
);
