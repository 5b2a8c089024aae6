import {FormProvider} from 'react-hook-form';
import {Card} from '@/components/ui/Card';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {AddressFields} from '@/entities/place/ui/AddressFields';
import {SelectedPlaceCard} from '@/entities/place/ui/SelectedPlaceCard';
import {PlacePicker} from '@/entities/place/ui/PlacePicker';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ScreenFrame} from '@/shared/ui/Screen';
import {useRedirect} from '../model/useRedirect';
import {ChangeScreen} from './ChangeScreen';

const LABELS = {
  redirectOffice: 'Office',
  redirectLocker: 'Locker',
  redirectAddress: 'Address',
};

export function RedirectScreen({route}: ScreenProps<'Redirect'>) {
  const {
    targets,
    target,
    selectTarget,
    place,
    setPlace,
    form,
    change,
    confirmRedirect,
  } = useRedirect(route.params.shipmentId);
  const targetSelector = (
    <Card title="Where should it go?">
      <SegmentedControl
        label="Redirect to"
        options={targets.map(value => ({value, label: LABELS[value]}))}
        value={target}
        onChange={selectTarget}
      />
    </Card>
  );

  if (target !== 'redirectAddress' && !place) {
    return (
      <ScreenFrame title="Redirect">
        <PlacePicker
          filters={{types: [target === 'redirectOffice' ? 'office' : 'locker']}}
          onSelect={setPlace}>
          {targetSelector}
        </PlacePicker>
      </ScreenFrame>
    );
  }
  return (
    <ChangeScreen
      title="Redirect"
      change={change}
      onConfirm={confirmRedirect}
      result={{
        title: 'Shipment redirected',
        text: `It is going to ${place?.name ?? 'the new address'}.`,
      }}>
      {targetSelector}
      {place ? (
        <SelectedPlaceCard
          place={place}
          onChange={() => selectTarget(target)}
        />
      ) : (
        <FormProvider {...form}>
          <Card title="New address">
            <AddressFields path="address" group="New address" />
          </Card>
        </FormProvider>
      )}
    </ChangeScreen>
  );
}
