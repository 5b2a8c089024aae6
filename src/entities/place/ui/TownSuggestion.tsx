import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Chip} from '@/components/ui/Chip';
import {Text} from '@/components/ui/Text';
import {useTownsOfPostcode} from '../model/useTownsOfPostcode';

/**
 * Suggests towns without auto-filling, because several villages can share a
 * postcode.
 */
export function TownSuggestion({
  path,
  nextField,
}: {
  path: string;
  nextField?: string;
}) {
  const {setValue, setFocus} = useFormContext();
  const [postcode, townInput] = useWatch({
    name: [`${path}.postcode`, `${path}.town`],
  });
  const towns = useTownsOfPostcode(postcode);

  function selectTown(town: string) {
    setValue(`${path}.town`, town, {shouldValidate: true});
    if (nextField) {
      setFocus(nextField);
    }
  }

  if (towns.length === 0 || towns.includes(townInput.trim())) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="small" tone="muted">
        Suggested town
      </Text>
      {towns.map(town => (
        <Chip
          key={town}
          label={town}
          aria-label={`Use the town ${town}`}
          onPress={() => selectTown(town)}
        />
      ))}
    </View>
  );
}
