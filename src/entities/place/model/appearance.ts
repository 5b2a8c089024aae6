import Boxes from 'lucide-react-native/icons/boxes';
import Store from 'lucide-react-native/icons/store';

export const PLACE_TYPE_APPEARANCE = {
  office: {icon: Store, label: 'Post office'},
  locker: {icon: Boxes, label: 'Parcel locker'},
};
