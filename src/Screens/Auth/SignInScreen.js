import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CodeStep} from '../../Components/Auth/CodeStep';
import {NameStep} from '../../Components/Auth/NameStep';
import {PhoneStep} from '../../Components/Auth/PhoneStep';
import {Screen} from '../../Components/Common/Screen';
import {TitleBar} from '../../Components/Common/ScreenHeader';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StatusBarBackdrop} from '../../Components/Common/StatusBarBackdrop';
import {CrossingHero} from '../../Components/Sections/CrossingHero';
import {useIsKeyboardVisible} from '../../Hooks/useIsKeyboardVisible';
import {selectIsSignedIn, selectProfile} from '../../Reducers/sessionSlice';

/**
 * Sign-in in up to three steps: phone, code and, for a new profile, name.
 * Route params: `{nextRoute?: {name, params}}`; without it, the screen closes when done.
 */
export function SignInScreen({navigation, route}) {
  const {t} = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const profile = useSelector(selectProfile);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [sentCode, setSentCode] = useState(null);
  const [isEditingPhone, setIsEditingPhone] = useState(true);
  const isComplete = isSignedIn && profile.name !== '';
  const nextRoute = route.params?.nextRoute;

  useEffect(() => {
    if (isComplete && nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation, nextRoute]);

  function handleCodeSent(result) {
    setSentCode(result);
    setIsEditingPhone(false);
  }

  return (
    <Screen header={<StatusBarBackdrop />}>
      <ScrollContent>
        <CrossingHero isCollapsed={isKeyboardVisible}>
          <TitleBar
            title={t('auth.title')}
            subtitle={t('auth.subtitle')}
            onBack={navigation.goBack}
          />
        </CrossingHero>
        {isSignedIn && !isComplete && <NameStep />}
        {!isSignedIn && isEditingPhone && (
          <PhoneStep
            initialPhone={sentCode?.phone ?? profile?.phone}
            onCodeSent={handleCodeSent}
          />
        )}
        {!isSignedIn && !isEditingPhone && (
          <CodeStep
            sentCode={sentCode}
            onChangePhone={() => setIsEditingPhone(true)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
