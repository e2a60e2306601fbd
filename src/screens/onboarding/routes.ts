import {LaunchScreen} from '../launch/LaunchScreen';

export const onboardingRoutes = {Welcome: {screen: LaunchScreen}};
