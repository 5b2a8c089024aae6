import {useController, useWatch} from 'react-hook-form';
import {Card} from '@/components/ui/Card';
import {DeliverySwitch} from '@/entities/profile/ui/DeliverySwitch';
import type {SendFormValues} from '@/entities/submission/model/unsentForms';
import {Field} from '@/shared/form/Field';
import {KEYBOARDS} from '@/shared/form/keyboards';

export function ExtrasCard({nextField}: {nextField?: string}) {
  const hasCashOnDelivery = /[1-9]/.test(
    useWatch<SendFormValues, 'codAmountEur'>({name: 'codAmountEur'}),
  );
  const {field: notify} = useController<SendFormValues, 'notifyOnDelivery'>({
    name: 'notifyOnDelivery',
  });
  return (
    <Card title="Extras">
      <Field
        name="declaredValueEur"
        label="Declared value in € (optional)"
        hint="The shipment is insured up to this amount."
        nextField="codAmountEur"
        {...KEYBOARDS.money}
      />
      <Field
        name="codAmountEur"
        label="Cash on delivery in € (optional)"
        nextField={hasCashOnDelivery ? 'codIban' : nextField}
        {...KEYBOARDS.money}
      />
      {hasCashOnDelivery && (
        <Field
          name="codIban"
          label="IBAN for the payout (optional)"
          nextField={nextField}
          {...KEYBOARDS.code}
        />
      )}
      <DeliverySwitch value={notify.value} onChange={notify.onChange} />
    </Card>
  );
}
