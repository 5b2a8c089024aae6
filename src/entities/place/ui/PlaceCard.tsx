import {memo} from 'react';
import {formatAddress} from '@domain/format';
import {formatDistance} from '@domain/place/distance';
import {openingState} from '@domain/place/hours';
import type {Place} from '@domain/place/types';
import {Badge, IconBadge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {LinkRow} from '@/shared/ui/LinkRow';
import {WrappingRow} from '@/shared/ui/WrappingRow';
import {PLACE_TYPE_APPEARANCE} from '../model/appearance';

interface Props {
  place: Place;
  now: Date;
  onSelect(place: Place): void;
}

export const PlaceCard = memo(({place, now, onSelect}: Props) => {
  const {open, text} = openingState(place, now);
  const {icon, label} = PLACE_TYPE_APPEARANCE[place.type];
  return (
    <Card testID={`place-${place.id}`} className="mb-3">
      <LinkRow
        title={place.name}
        subtitle={formatAddress(place.address)}
        leading={<IconBadge icon={icon} />}
        onPress={() => onSelect(place)}>
        <WrappingRow>
          <Badge label={text} tone={open ? 'success' : 'muted'} />
          <Text variant="small" tone="muted">
            {place.distanceMeters === undefined
              ? label
              : formatDistance(place.distanceMeters)}
          </Text>
        </WrappingRow>
      </LinkRow>
    </Card>
  );
});
