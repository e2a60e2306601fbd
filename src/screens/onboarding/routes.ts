import {PrivacyScreen} from '../account/PrivacyScreen';
import {SignInScreen} from '../account/SignInScreen';
import {ChooseFocusScreen} from './ChooseFocusScreen';
import {FirstPlanScreen} from './FirstPlanScreen';
import {HealthAccessScreen} from './HealthAccessScreen';
import {NotificationAccessScreen} from './NotificationAccessScreen';
import {PhotoAccessScreen} from './PhotoAccessScreen';
import {SignedOutScreen} from './SignedOutScreen';
import {WelcomeScreen} from './WelcomeScreen';

export const onboardingRoutes = {
  Welcome: {screen: WelcomeScreen},
  HealthAccess: {screen: HealthAccessScreen},
  PhotoAccess: {screen: PhotoAccessScreen},
  NotificationAccess: {screen: NotificationAccessScreen},
  ChooseFocus: {screen: ChooseFocusScreen},
  OnboardingSignIn: {screen: SignInScreen},
  OnboardingPrivacy: {screen: PrivacyScreen},
  FirstPlan: {screen: FirstPlanScreen},
};

/** Precedes `onboardingRoutes` after a sign-out, which skips the welcome and the permissions. */
export const signedOutRoutes = {SignedOut: {screen: SignedOutScreen}};
