import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AddShipmentScreen} from '@/features/add-shipment/ui/AddShipmentScreen';
import {RegisterScreen} from '@/features/auth/ui/RegisterScreen';
import {ResetPasswordScreen} from '@/features/auth/ui/ResetPasswordScreen';
import {SignInScreen} from '@/features/auth/ui/SignInScreen';
import {ChangeDateScreen} from '@/features/change-shipment/ui/ChangeDateScreen';
import {ExtendStorageScreen} from '@/features/change-shipment/ui/ExtendStorageScreen';
import {RedirectScreen} from '@/features/change-shipment/ui/RedirectScreen';
import {HandoverScreen} from '@/features/handover/ui/HandoverScreen';
import {NewOrderListScreen} from '@/features/order-list/ui/NewOrderListScreen';
import {OrderListScreen} from '@/features/order-list/ui/OrderListScreen';
import {PlaceScreen} from '@/features/places/ui/PlaceScreen';
import {PlacesScreen} from '@/features/places/ui/PlacesScreen';
import {DeleteAccountScreen} from '@/features/profile/ui/DeleteAccountScreen';
import {EditNameScreen} from '@/features/profile/ui/EditNameScreen';
import {EditSenderScreen} from '@/features/profile/ui/EditSenderScreen';
import {SendFormScreen} from '@/features/send-form/ui/SendFormScreen';
import {DeliveryNumberScreen} from '@/features/shipment-detail/ui/DeliveryNumberScreen';
import {RenameShipmentScreen} from '@/features/shipment-detail/ui/RenameShipmentScreen';
import {ShipmentScreen} from '@/features/shipment-detail/ui/ShipmentScreen';
import {ContactScreen} from '@/features/verification/ui/ContactScreen';
import type {Routes} from '@/shared/navigation/routes';
import {useSession} from '@/shared/session/session';
import {MainTabs} from './MainTabs';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator() {
  const signedIn = useSession(session => session.user !== undefined);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {signedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="AddShipment" component={AddShipmentScreen} />
          <Stack.Screen name="Shipment" component={ShipmentScreen} />
          <Stack.Screen
            name="DeliveryNumber"
            component={DeliveryNumberScreen}
          />
          <Stack.Screen
            name="RenameShipment"
            component={RenameShipmentScreen}
          />
          <Stack.Screen name="Redirect" component={RedirectScreen} />
          <Stack.Screen name="ChangeDate" component={ChangeDateScreen} />
          <Stack.Screen name="ExtendStorage" component={ExtendStorageScreen} />
          <Stack.Screen name="SendForm" component={SendFormScreen} />
          <Stack.Screen name="Handover" component={HandoverScreen} />
          <Stack.Screen name="NewOrderList" component={NewOrderListScreen} />
          <Stack.Screen name="OrderList" component={OrderListScreen} />
          <Stack.Screen name="Contact" component={ContactScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="EditSender" component={EditSenderScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="VisitorPlaces" component={PlacesScreen} />
        </>
      )}
      <Stack.Screen name="Place" component={PlaceScreen} />
    </Stack.Navigator>
  );
}
