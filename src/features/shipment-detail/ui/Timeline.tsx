import {View} from 'react-native';
import {formatMoment} from '@domain/format';
import type {TrackingEvent} from '@domain/shipment/types';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';

export function Timeline({events, now}: {events: TrackingEvent[]; now: Date}) {
  if (events.length === 0) {
    return null;
  }
  return (
    <Card role="list" aria-label="Timeline" className="gap-0">
      {events.map(({id, description, placeName, time}, index) => {
        const newest = index === 0;
        const oldest = index === events.length - 1;
        return (
          <View key={id} role="listitem" accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-3 w-3 rounded-full ${newest ? 'bg-amber' : 'bg-outline'}`}
              />
              {!oldest && <View className="-mb-1.5 w-0.5 flex-1 bg-divider" />}
            </View>
            <View className={`flex-1 ${oldest ? '' : 'pb-3'}`}>
              <Text variant={newest ? 'strong' : 'body'}>{description}</Text>
              <Text variant="small" tone="muted">
                {[placeName, formatMoment(time, now)]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
