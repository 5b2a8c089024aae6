import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import User from 'lucide-react-native/icons/user';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconComponent} from '@/components/ui/Icon';
import {useColors} from '@/components/ui/useColors';
import {PlacesScreen} from '@/features/places/ui/PlacesScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {SendScreen} from '@/features/send-overview/ui/SendScreen';
import {ShipmentsScreen} from '@/features/shipment-list/ui/ShipmentsScreen';
import type {TabRoutes} from '@/shared/navigation/routes';
import {BackgroundSync} from './BackgroundSync';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (icon: IconComponent): BottomTabNavigationOptions => ({
  tabBarIcon: ({focused}) => (
    <Icon as={icon} tone={focused ? 'brand' : 'muted'} size={22} />
  ),
});

export function MainTabs() {
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <BackgroundSync />
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: useColors().muted,
          // The bar has a fixed height, which scaled labels would overflow.
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {fontSize: 12, lineHeight: 16},
          tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
        }}>
        <Tabs.Screen
          name="Shipments"
          component={ShipmentsScreen}
          options={createTabOptions(Package)}
        />
        <Tabs.Screen
          name="Send"
          component={SendScreen}
          options={createTabOptions(Send)}
        />
        <Tabs.Screen
          name="Places"
          component={PlacesScreen}
          options={createTabOptions(MapPin)}
        />
        <Tabs.Screen
          name="Profile"
          component={ProfileScreen}
          options={createTabOptions(User)}
        />
      </Tabs.Navigator>
    </>
  );
}
