import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {formatAddress} from '@domain/format';
import type {Place} from '@domain/place/types';
import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {ListItem} from '@/shared/ui/ListItem';

interface Props {
  place: Place;
  onChange(): void;
  children?: ReactNode;
}

export function SelectedPlaceCard({place, onChange, children}: Props) {
  return (
    <Card>
      <ListItem
        title={place.name}
        subtitle={formatAddress(place.address)}
        trailing={
          <IconButton
            tone="brand"
            label="Choose another place"
            icon={Pencil}
            onPress={onChange}
          />
        }
      />
      {children}
    </Card>
  );
}
