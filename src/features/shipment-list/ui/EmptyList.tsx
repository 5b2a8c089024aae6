import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import type {Direction} from '@domain/shipment/types';
import {Button} from '@/components/ui/Button';
import {useAppNavigation} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';

export function EmptyList({direction}: {direction: Direction}) {
  const navigation = useAppNavigation();
  return direction === 'incoming' ? (
    <EmptyState
      icon={Package}
      title="No shipments yet – add one or verify your contact">
      <Button
        label="Add a shipment"
        onPress={() => navigation.navigate('AddShipment')}
      />
      <Button
        variant="outline"
        label="Verify phone or e-mail"
        onPress={() => navigation.navigate('Contact', {})}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={Send} title="Nothing sent yet">
      <Button
        label="Send a shipment"
        onPress={() => navigation.navigate('SendForm', {})}
      />
    </EmptyState>
  );
}
