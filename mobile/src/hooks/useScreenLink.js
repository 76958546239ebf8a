import { useNavigation } from '@react-navigation/native';
import { useAllowedScreens } from './useCanOpen.js';

/** Returns `linkTo(name, params)`: an `onPress` handler that opens the screen, or undefined if it is not allowed. */
export function useScreenLink() {
  const navigation = useNavigation();
  const allowedScreens = useAllowedScreens();
  return (name, params) => (allowedScreens.has(name) ? () => navigation.navigate(name, params) : undefined);
}
