import {Platform, View} from 'react-native';
import {Field} from '@/shared/form/Field';
import {KEYBOARDS} from '@/shared/form/keyboards';
import {TownSuggestion} from './TownSuggestion';

// React Native has no cross-platform `autoComplete` value for a town.
const TOWN_AUTOCOMPLETE = Platform.select({
  android: 'postal-address-locality' as const,
});

interface Props {
  /** Path of the address object in the form values. */
  path: string;
  group: string;
  nextField?: string;
  onNameEdited?(): void;
}

export function AddressFields({path, group, nextField, onNameEdited}: Props) {
  const getFieldProps = (name: string, nextName?: string) => ({
    group,
    name: `${path}.${name}`,
    nextField: nextName ? `${path}.${nextName}` : nextField,
  });

  return (
    <>
      <Field
        {...getFieldProps('name', 'street')}
        label="Name"
        {...KEYBOARDS.name}
        onChangeText={onNameEdited}
      />
      <View className="flex-row flex-wrap gap-3">
        <Field
          {...getFieldProps('street', 'number')}
          label="Street"
          placeholder="If any"
          autoComplete="address-line1"
          autoCapitalize="words"
          className="grow basis-28"
        />
        <Field
          {...getFieldProps('number', 'postcode')}
          label="Number"
          keyboardType="numbers-and-punctuation"
          {...KEYBOARDS.code}
          className="w-32"
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Field
          {...getFieldProps('postcode', 'town')}
          label="Postcode"
          inputMode="numeric"
          autoComplete="postal-code"
          className="w-32"
        />
        <Field
          {...getFieldProps('town')}
          label="Town"
          textContentType="addressCity"
          autoComplete={TOWN_AUTOCOMPLETE}
          autoCapitalize="words"
          className="grow basis-28"
        />
      </View>
      <TownSuggestion path={path} nextField={nextField} />
    </>
  );
}
