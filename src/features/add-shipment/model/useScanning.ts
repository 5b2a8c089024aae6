import {useEffect, useRef, useState} from 'react';
import {trackingNumberField} from '@domain/shipment/trackingNumber';
import {useScreenVisible} from '@/shared/lib/useScreenVisible';
import {usePermission} from '@/shared/lib/usePermission';

export function useScanning(
  onTrackingNumber: (trackingNumber: string) => void,
) {
  const {state: permission, request} = usePermission('camera');
  const [failed, setFailed] = useState(false);
  const [invalidCodeScanned, setInvalidCodeScanned] = useState(false);
  const lastNumber = useRef('');

  useEffect(() => {
    request();
  }, [request]);

  function onCode(text: string) {
    const valid = text.trim() !== '' && trackingNumberField.isValidSync(text);
    setInvalidCodeScanned(!valid);
    // The scanner reports the same barcode on every frame.
    if (valid && text !== lastNumber.current) {
      lastNumber.current = text;
      onTrackingNumber(text);
    }
  }

  return {
    permission,
    failed,
    invalidCodeScanned,
    scannerProps: {
      active: useScreenVisible(),
      onCode,
      onError: () => setFailed(true),
    },
  };
}
