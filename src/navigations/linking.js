import { appLink } from '../utils/links';

export const linking = {
  prefixes: [appLink('')],
  config: {
    // A link that starts the app still has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Trades: 'trades',
          Account: 'account',
        },
      },
      Item: 'item/:id',
      Buy: 'item/:id/buy',
      Order: 'order/:id',
      Feedback: 'order/:id/feedback',
      Sell: 'sell/:id',
      Profile: 'profile/:id',
      EditProfile: 'account/profile',
      Notifications: 'account/notifications',
      Payment: 'account/payment',
      Withdrawals: 'account/withdrawals',
      SignIn: 'sign-in',
      NotFound: '*',
    },
  },
};
