import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../Components/Account/Avatar';
import {LanguageRow} from '../../Components/Account/LanguageRow';
import {NotificationSetting} from '../../Components/Account/NotificationSetting';
import {OperatorAreaCard} from '../../Components/Account/OperatorAreaCard';
import {SignOutRow} from '../../Components/Account/SignOutRow';
import {AppText} from '../../Components/Common/AppText';
import {Button} from '../../Components/Common/Button';
import {Card} from '../../Components/Common/Card';
import {IconButton} from '../../Components/Common/IconButton';
import {IconText} from '../../Components/Common/IconText';
import {ListRow} from '../../Components/Common/ListRow';
import {MenuSection} from '../../Components/Common/MenuSection';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {SupportRow} from '../../Components/Sections/CallRow';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useDeviceAdapters} from '../../Hooks/useDeviceAdapters';
import {useOpenLink} from '../../Hooks/useOpenLink';
import {selectIsSignedIn, selectProfile} from '../../Reducers/sessionSlice';
import {formatPhone} from '../../Services/phone';

function SignInCard({onSignIn}) {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('account.guest.title')}
      </AppText>
      <IconText icon="ferry" text={t('account.guest.booking')} />
      <IconText icon="qrcode" text={t('account.guest.tickets')} />
      <IconText icon="bell-outline" text={t('account.guest.alerts')} />
      <Button title={t('common.signIn')} onPress={onSignIn} />
    </Card>
  );
}

/** The Account tab. A guest sees what signing in gives, the language switch and support. */
export function AccountScreen({navigation}) {
  const {t} = useTranslation();
  const {version} = useDeviceAdapters().appInfo;
  const openLink = useOpenLink();
  const config = useAppConfig();
  const profile = useSelector(selectProfile);
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Screen
      title={profile?.name || t('common.tabs.Account')}
      subtitle={profile && formatPhone(profile.phone)}
      leading={profile && <Avatar profile={profile} />}
      actions={
        isSignedIn && (
          <IconButton
            icon="pencil-outline"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )
      }>
      <ScrollContent>
        {!isSignedIn && (
          <SignInCard onSignIn={() => navigation.navigate('SignIn')} />
        )}
        {isSignedIn && profile.role === 'operator' && (
          <OperatorAreaCard
            onPress={() => navigation.navigate('OperatorHome')}
          />
        )}
        {isSignedIn && (
          <MenuSection title={t('account.travel')}>
            <ListRow
              icon="account-multiple-outline"
              title={t('account.savedPassengers')}
              subtitle={t('account.savedPassengersHint')}
              onPress={() => navigation.navigate('SavedPassengers')}
            />
          </MenuSection>
        )}
        <MenuSection title={t('account.preferences')}>
          <LanguageRow />
          {isSignedIn && <NotificationSetting profile={profile} />}
        </MenuSection>
        {config && (
          <MenuSection title={t('account.help')}>
            <SupportRow />
            <ListRow
              role="link"
              icon="shield-lock-outline"
              title={t('common.privacyPolicy')}
              onPress={() => openLink(config.privacyUrl)}
            />
          </MenuSection>
        )}
        {profile && (
          <MenuSection title={t('account.yourAccount')}>
            <SignOutRow />
            {isSignedIn && (
              <ListRow
                icon="trash-can-outline"
                tone="danger"
                title={t('account.requestDeletion')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </MenuSection>
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('account.version', {version})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
