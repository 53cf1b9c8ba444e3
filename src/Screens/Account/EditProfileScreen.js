import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ProfilePhotoCard} from '../../Components/Account/ProfilePhotoCard';
import {Button} from '../../Components/Common/Button';
import {Card} from '../../Components/Common/Card';
import {ErrorBanner} from '../../Components/Common/ErrorBanner';
import {IconText} from '../../Components/Common/IconText';
import {LabeledValue} from '../../Components/Common/LabeledValue';
import {OfflineReason} from '../../Components/Common/OfflineReason';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {useToast} from '../../Components/Common/Toast';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {NameField} from '../../Components/Forms/NameField';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {selectProfile} from '../../Reducers/sessionSlice';
import {useUpdateProfileMutation} from '../../Services/Api/profileApi';
import {formatPhone} from '../../Services/phone';

function ProfileForm({navigation, profile}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [updateProfile, {isLoading, error}] = useUpdateProfileMutation();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name: profile.name},
  });

  const saveName = handleSubmit(async ({name}) => {
    const {data} = await updateProfile({name});
    if (data) {
      showToast(t('account.profileSaved'));
      navigation.popTo('Tabs');
    }
  });

  return (
    <Screen
      title={t('account.editProfile')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner error={error} onRetry={saveName} />
          <OfflineReason />
          <Button
            title={t('common.save')}
            isDisabled={isOffline}
            isLoading={isLoading}
            onPress={saveName}
          />
        </>
      }>
      <ScrollContent>
        <ProfilePhotoCard profile={profile} />
        <Card>
          <NameField
            control={control}
            name="name"
            label={t('auth.nameLabel')}
            enterKeyHint="done"
            onSubmitEditing={saveName}
          />
          <LabeledValue
            label={t('auth.phoneLabel')}
            value={formatPhone(profile.phone)}
          />
          <IconText icon="lock-outline" text={t('account.phoneLocked')} />
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}

/** Changes the profile's photo and name. */
export function EditProfileScreen({navigation}) {
  const profile = useSelector(selectProfile);
  // After a 401, a sign-in with another phone clears and then replaces the profile.
  return (
    profile && (
      <ProfileForm key={profile.id} navigation={navigation} profile={profile} />
    )
  );
}
