import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Shipments: undefined;
  Send: undefined;
  Places: undefined;
  Profile: undefined;
};

/** The draft to edit or the submission to copy. Empty for a blank form. */
export type FormSource = {draftId?: string; copyOfId?: string};

type ShipmentParams = {shipmentId: string};

export type Routes = {
  SignIn: undefined;
  Register: {email: string};
  ResetPassword: {email: string};
  VisitorPlaces: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddShipment: undefined;
  Shipment: ShipmentParams;
  DeliveryNumber: ShipmentParams;
  Redirect: ShipmentParams;
  ChangeDate: ShipmentParams;
  ExtendStorage: ShipmentParams;
  RenameShipment: ShipmentParams;
  SendForm: FormSource;
  Handover: {submissionId: string; notice?: string};
  NewOrderList: {placeId?: string};
  OrderList: {orderListId: string};
  Contact: {contactId?: string};
  EditName: undefined;
  EditSender: undefined;
  DeleteAccount: undefined;

  Place: {placeId: string; distanceMeters?: number};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
