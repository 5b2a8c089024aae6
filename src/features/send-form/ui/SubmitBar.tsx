import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {ErrorNotice} from '@/shared/ui/Notice';
import type {PersistedForm} from '../model/usePersistedForm';
import {useSubmit} from '../model/useSubmit';
import {PriceTag} from './PriceTag';

export function SubmitBar({persistedForm}: {persistedForm: PersistedForm}) {
  const {errorSummary, hasValidItem, price, submit} = useSubmit(persistedForm);
  const {quote} = price;
  return (
    <>
      <ErrorNotice error={submit.error ?? price.error} />
      {errorSummary !== undefined && (
        <Text
          testID="form-errors"
          variant="tiny"
          tone="muted"
          numberOfLines={2}>
          {errorSummary}
        </Text>
      )}
      <View className="min-h-[50px] flex-row items-center gap-3">
        <View className="flex-1">
          {quote ? (
            <PriceTag quote={quote} />
          ) : (
            <Text variant="label" tone="muted">
              {hasValidItem ? 'Getting the price…' : 'No price yet'}
            </Text>
          )}
        </View>
        {price.error ? (
          <Button variant="outline" label="Retry" onPress={price.retry} />
        ) : (
          <Button
            label={submit.error?.refusal?.quote ? 'Confirm' : 'Submit'}
            loading={submit.loading}
            disabled={errorSummary !== undefined || !quote}
            onPress={() => quote && submit.run(quote.priceEur)}
            className="min-w-28"
          />
        )}
      </View>
    </>
  );
}
