import {useEffect} from 'react';
import {useServices} from '../services/context';
import {useScreenVisible} from './useScreenVisible';

export function useMaxBrightness(enabled: boolean) {
  const {maximizeBrightness} = useServices();
  const active = useScreenVisible() && enabled;
  useEffect(
    () => (active ? maximizeBrightness() : undefined),
    [active, maximizeBrightness],
  );
}
