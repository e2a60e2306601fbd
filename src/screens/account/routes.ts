import {PaywallScreen} from './PaywallScreen';

export const accountRoutes = {
  Paywall: {screen: PaywallScreen, linking: 'paywall'},
};
