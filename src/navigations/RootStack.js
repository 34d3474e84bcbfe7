import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import { CrashGuard } from '../components/CrashGuard';
import { MembersOnly } from '../components/MembersOnly';
import { Missing } from '../components/Missing';
import Notifications from '../pages/account/notifications';
import Payment from '../pages/account/payment';
import Withdrawals from '../pages/account/withdrawals';
import Buy from '../pages/buy';
import Feedback from '../pages/feedback';
import Item from '../pages/item';
import Order from '../pages/order';
import Profile from '../pages/profile';
import EditProfile from '../pages/profile/edit';
import Sell from '../pages/sell';
import SignIn from '../pages/signIn';
import { layout } from '../styles/layout';
import { type } from '../styles/type';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

const OPEN_SCREENS = { Item, Profile, SignIn, NotFound: Missing };
const MEMBER_SCREENS = {
  Buy,
  Order,
  Feedback,
  Sell,
  EditProfile,
  Notifications,
  Payment,
  Withdrawals,
};

const forMembers = ({ children }) => (
  <CrashGuard>
    <MembersOnly>{children}</MembersOnly>
  </CrashGuard>
);

function InertWhenCovered({ children }) {
  return (
    <View inert={!useIsFocused()} style={layout.fill}>
      {children}
    </View>
  );
}

// Another id is another screen, so a notification never swaps the item under an open sheet.
const getId = ({ params }) => params?.id;

const screensOf = components =>
  Object.entries(components).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} getId={getId} />
  ));

export function RootStack() {
  const { t } = useTranslation();
  const screenOptions = ({ route, navigation }) => ({
    title: t(`screens.${route.name}`),
    cardStyle: layout.fill,
    // The tabs stay laid out under an opened item, so that their lists keep their place.
    detachPreviousScreen: navigation.getState().routes[1]?.key !== route.key,
    headerMode: 'screen',
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: type.heading,
    headerLeft: () => (
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        style={layout.inset}
        onPress={navigation.goBack}
      />
    ),
  });

  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={CrashGuard}>
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        layout={({ children }) => (
          <InertWhenCovered>{children}</InertWhenCovered>
        )}
        options={{ headerShown: false }}
      />
      {screensOf(OPEN_SCREENS)}
      <Stack.Group screenLayout={forMembers}>
        {screensOf(MEMBER_SCREENS)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
