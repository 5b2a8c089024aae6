import {ScrollView} from 'react-native';
import {formatAddress} from '@domain/format';
import {Chip} from '@/components/ui/Chip';
import {Text} from '@/components/ui/Text';
import {useRecentRecipients} from '../model/useRecentRecipients';

/** Has a constant height, so filtering does not shift the name field. */
export function RecentRecipients() {
  const {hasHistory, matches, fillRecipient} = useRecentRecipients();
  if (!hasHistory) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="min-h-11 items-center gap-2">
      <Text variant="small" tone="muted">
        {matches.length > 0 ? 'Recent' : 'A new recipient'}
      </Text>
      {matches.map(match => {
        const {name} = match.recipient;
        const fullLabel = `${name}, ${formatAddress(match.recipient)}`;
        const hasDuplicateName = matches.some(
          other => other !== match && other.recipient.name === name,
        );
        return (
          <Chip
            key={match.id}
            label={hasDuplicateName ? fullLabel : name}
            aria-label={`Fill in ${fullLabel}`}
            onPress={() => fillRecipient(match)}
          />
        );
      })}
    </ScrollView>
  );
}
