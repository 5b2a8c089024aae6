import type {Call, Nothing} from '../api/call';
import type {Device} from './types';

export interface NotificationCalls {
  registerDevice: Call<Device, Nothing>;
  unregisterDevice: Call<Device, Nothing>;
  reportNearby: Call<{shipmentId: string}, {sent: boolean}>;
}
