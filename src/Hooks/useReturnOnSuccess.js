import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useToast} from '../Components/Common/Toast';

/**
 * Once `isSuccess`, shows `message` and returns to the previous screen, past any DiscardGuard.
 * A reply that arrives after the screen has closed navigates nowhere.
 */
export function useReturnOnSuccess(isSuccess, message) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const showToast = useToast();

  useEffect(() => {
    const {routes} = navigation.getState();
    const previousRoute =
      routes[routes.findIndex(route => route.key === key) - 1];
    if (isSuccess && previousRoute) {
      showToast(message);
      navigation.popTo(previousRoute.name, undefined, {merge: true});
    }
  }, [isSuccess, key, message, navigation, showToast]);
}
