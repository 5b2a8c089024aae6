import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {Direction} from '@domain/shipment/types';
import {IconButton} from '@/components/ui/IconButton';
import {FONTS} from '@/components/ui/theme';
import {useColors} from '@/components/ui/useColors';
import {useShipmentsSync} from '@/entities/shipment/model/sync';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ScreenFrame} from '@/shared/ui/Screen';
import {ShipmentList} from './ShipmentList';

const TopTabs = createMaterialTopTabNavigator<Record<Direction, undefined>>();

// Screen reader users cannot perform the pull-to-refresh gesture.
function RefreshButton() {
  const {loading, refresh} = useShipmentsSync();
  return (
    <IconButton
      label="Refresh"
      icon={RefreshCw}
      loading={loading}
      onPress={refresh}
    />
  );
}

export function ShipmentsScreen() {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <ScreenFrame
      title="Shipments"
      exit="tab"
      actions={
        <>
          <RefreshButton />
          <IconButton
            label="Add shipment"
            icon={Plus}
            onPress={() => navigation.navigate('AddShipment')}
          />
        </>
      }>
      <TopTabs.Navigator
        // The default also dismisses the keyboard of a screen pushed on top.
        keyboardDismissMode="none"
        screenOptions={{
          lazy: true,
          tabBarStyle: {backgroundColor: colors.header},
          tabBarActiveTintColor: colors['on-header'],
          tabBarInactiveTintColor: colors['on-header-muted'],
          tabBarIndicatorStyle: {backgroundColor: colors.amber, height: 3},
          tabBarLabelStyle: {fontFamily: FONTS.semibold, fontSize: 16},
        }}>
        <TopTabs.Screen
          name="incoming"
          component={ShipmentList}
          options={{title: 'Incoming'}}
        />
        <TopTabs.Screen
          name="outgoing"
          component={ShipmentList}
          options={{title: 'Outgoing'}}
        />
      </TopTabs.Navigator>
    </ScreenFrame>
  );
}
