import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { Icon } from '../components/Icon';
import { useStartDraft } from '../components/sell/useStartDraft';
import Account from '../pages/account';
import Home from '../pages/home';
import Search from '../pages/search';
import Trades from '../pages/trades';
import { useColors } from '../styles/theme';
import { type } from '../styles/type';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const ICONS = {
  Home: ['home-outline', 'home'],
  Search: ['magnify', 'magnify'],
  NewListing: ['plus-circle-outline', 'plus-circle'],
  Trades: ['handshake-outline', 'handshake'],
  Account: ['account-outline', 'account'],
};

// The Sell tab opens its steps above the tabs, and has no screen of its own.
const NoScreen = () => null;

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const startDraft = useStartDraft();

  const screenOptions = ({ route }) => ({
    title: t(`screens.${route.name}`),
    headerShown: false,
    tabBarAccessibilityLabel: t(`screens.${route.name}`),
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelStyle: [
      type.caption,
      { marginHorizontal: -5, maxWidth: 'auto' },
    ],
    tabBarStyle: { backgroundColor: colors.card, height: BAR_HEIGHT + bottom },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={ICONS[route.name][Number(focused)]}
        size={26}
        tone={focused ? 'primary' : 'secondary'}
      />
    ),
  });
  const tabPress = event => {
    event.preventDefault();
    startDraft();
  };

  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={CrashGuard}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Search" component={Search} />
      <Tab.Screen
        name="NewListing"
        component={NoScreen}
        listeners={{ tabPress }}
      />
      <Tab.Screen name="Trades" component={Trades} />
      <Tab.Screen name="Account" component={Account} />
    </Tab.Navigator>
  );
}
