import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ShipmentStatus} from '@domain/shipment/types';
import type {Tone} from '@/components/ui/Badge';
import type {IconComponent} from '@/components/ui/Icon';
import type {CachedShipment} from './store';

const STATUS_APPEARANCE: Record<
  ShipmentStatus,
  {icon: IconComponent; tone: Tone}
> = {
  pending: {icon: Clock, tone: 'muted'},
  accepted: {icon: Package, tone: 'brand'},
  inTransit: {icon: Truck, tone: 'brand'},
  stored: {icon: Store, tone: 'brand'},
  outForDelivery: {icon: Truck, tone: 'brand'},
  delivered: {icon: Check, tone: 'success'},
  returned: {icon: Undo2, tone: 'danger'},
  cancelled: {icon: Ban, tone: 'muted'},
};

export function getShipmentAppearance({
  status,
  direction,
  carrierScope,
}: CachedShipment) {
  const {icon, tone} = STATUS_APPEARANCE[status];
  const needsUserAction =
    status === (direction === 'incoming' ? 'stored' : 'pending');
  return {
    icon: status === 'inTransit' && carrierScope === 'foreign' ? Plane : icon,
    tone: needsUserAction ? ('warning' as const) : tone,
  };
}

export const getShipmentTitle = ({nickname, trackingNumber}: CachedShipment) =>
  nickname ?? trackingNumber;

export const SCOPE_LABELS = {domestic: 'Domestic', foreign: 'Foreign'};

export const getLastPlaceName = ({events}: CachedShipment) =>
  events.find(event => event.placeName)?.placeName;
