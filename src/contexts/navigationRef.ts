import {createNavigationContainerRef} from '@react-navigation/native';

/** Navigates from outside a screen, such as after a 401 during sync. */
export const navigationRef = createNavigationContainerRef();
