import {CounterCode} from '@/shared/ui/CounterCode';

export function DeliveryNumberBlock(props: {code: string; enlarged?: boolean}) {
  return (
    <CounterCode
      name="Delivery number"
      hint="show it at the counter"
      {...props}
    />
  );
}
