import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsSignedIn, selectProfile} from '../Reducers/sessionSlice';

/** Returns `navigateSignedIn(name, params)`, which has a guest sign in and then continues. */
export function useSignInGate() {
  const navigation = useNavigation();
  const isReady = useSelector(
    state => selectIsSignedIn(state) && selectProfile(state).name !== '',
  );

  return function navigateSignedIn(name, params) {
    if (isReady) {
      navigation.navigate(name, params);
    } else {
      navigation.navigate('SignIn', {nextRoute: {name, params}});
    }
  };
}
