import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen, unless the user left it while a request was pending. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
