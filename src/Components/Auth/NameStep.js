import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateProfileMutation} from '../../Services/Api/profileApi';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ErrorBanner} from '../Common/ErrorBanner';
import {NameField} from '../Forms/NameField';

/** Asks a new profile for its name. */
export function NameStep() {
  const {t} = useTranslation();
  const [updateProfile, {isLoading, error}] = useUpdateProfileMutation();
  const {control, handleSubmit} = useForm({defaultValues: {name: ''}});
  const submitName = handleSubmit(({name}) => updateProfile({name}));

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('auth.nameTitle')}
      </AppText>
      <AppText color="textSecondary">{t('auth.nameMessage')}</AppText>
      <NameField
        control={control}
        name="name"
        label={t('auth.nameLabel')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <ErrorBanner error={error} onRetry={submitName} />
      <Button
        title={t('common.continue')}
        isLoading={isLoading}
        onPress={submitName}
      />
    </Card>
  );
}
