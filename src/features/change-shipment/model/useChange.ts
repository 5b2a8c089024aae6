import type {ChangeTarget, ShipmentAction} from '@domain/shipment/types';
import {cacheShipment} from '@/entities/shipment/model/store';
import {BackendError} from '@/shared/api/BackendError';
import {useAction} from '@/shared/api/useAction';
import {useRequestId} from '@/shared/api/useRequestId';

const NOT_ALLOWED_MESSAGE =
  'This change is no longer possible for this shipment.';

const createRejectionError = (reason = NOT_ALLOWED_MESSAGE) =>
  new BackendError({code: 'rejected', reason});

/** Revalidates `allowedActions`, then calls `requestChange`. */
export function useChange(shipmentId: string, action: ShipmentAction) {
  const requestIds = useRequestId();

  return useAction(
    async (backend, target: ChangeTarget) => {
      // A retry skips the check: the first attempt may have succeeded and removed
      // `action`.
      if (!requestIds.isRetry(target)) {
        const {shipment} = await backend.call('getShipment', {shipmentId});
        cacheShipment(shipment);
        if (!shipment.allowedActions.includes(action)) {
          throw createRejectionError();
        }
      }
      const {change, shipment} = await backend.call('requestChange', {
        ...target,
        shipmentId,
        requestId: requestIds.getId(target),
      });
      requestIds.reset();
      cacheShipment(shipment);
      if (change.state === 'rejected') {
        throw createRejectionError(change.reason);
      }
    },
    {invalidates: ['shipments']},
  );
}

export type Change = ReturnType<typeof useChange>;
