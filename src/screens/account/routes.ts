import {AccountScreen} from './AccountScreen';
import {KeptImagesScreen} from './KeptImagesScreen';
import {PaywallScreen} from './PaywallScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {SignInScreen} from './SignInScreen';
import {SubscriptionScreen} from './SubscriptionScreen';

export const accountRoutes = {
  Paywall: {screen: PaywallScreen, linking: 'paywall'},
  SignIn: {screen: SignInScreen, linking: 'sign-in'},
  Account: {screen: AccountScreen, linking: 'account'},
  Subscription: {screen: SubscriptionScreen, linking: 'subscription'},
  KeptImages: {screen: KeptImagesScreen, linking: 'kept-images'},
  Privacy: {screen: PrivacyScreen, linking: 'privacy'},
};
