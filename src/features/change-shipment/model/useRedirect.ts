import {useState} from 'react';
import {addressFormSchema, blankAddress} from '@domain/address';
import type {Place} from '@domain/place/types';
import {REDIRECTS} from '@domain/shipment/changes';
import {useProfileStore} from '@/entities/profile/model/store';
import {shipmentStore} from '@/entities/shipment/model/store';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import {useChange} from './useChange';

type Target = (typeof REDIRECTS)[number];

export function useRedirect(shipmentId: string) {
  const [targets] = useState(() =>
    REDIRECTS.filter(action =>
      shipmentStore.getItem(shipmentId)?.allowedActions.includes(action),
    ),
  );
  const [target, setTarget] = useState<Target>(targets[0] ?? 'redirectOffice');
  const [place, setPlace] = useState<Place>();
  const name = useProfileStore(store => store.profile.name);
  const form = useSchemaForm(addressFormSchema, {address: blankAddress(name)});
  const change = useChange(shipmentId, target);

  return {
    targets,
    target,
    place,
    setPlace,
    form,
    change,
    selectTarget(selectedTarget: Target) {
      setTarget(selectedTarget);
      setPlace(undefined);
      change.reset();
    },
    confirmRedirect: place
      ? () => change.run({type: 'redirect', targetPlaceId: place.id})
      : form.handleSubmit(({address}) =>
          change.run({type: 'redirect', targetAddress: address}),
        ),
  };
}
