import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useOpenLink} from '../../Hooks/useOpenLink';
import {selectIsSessionExpired} from '../../Reducers/sessionSlice';
import {useRequestSignInCodeMutation} from '../../Services/Api/authApi';
import {buildPhoneInput, parsePhone} from '../../Services/phone';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ErrorBanner} from '../Common/ErrorBanner';
import {FormField} from '../Forms/FormField';
import {PhoneField} from '../Forms/PhoneField';

/** Asks for a mobile number and sends it a code. `onCodeSent` gets `{phone, resendAfterSeconds}`. */
export function PhoneStep({initialPhone, onCodeSent}) {
  const {t, i18n} = useTranslation();
  const openLink = useOpenLink();
  const {privacyUrl} = useAppConfig();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const [requestCode, {error, originalArgs}] = useRequestSignInCodeMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {phone: buildPhoneInput(initialPhone)},
  });

  async function sendCode({phone}) {
    const {data} = await requestCode({
      phone: parsePhone(phone),
      language: i18n.language,
    });
    if (data) {
      onCodeSent(data);
    }
  }

  const [submitPhone, isSubmitting] = useExclusiveAction(
    handleSubmit(sendCode),
  );

  return (
    <Card>
      {isSessionExpired && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          message={t('auth.sessionExpired')}
        />
      )}
      <AppText role="heading" variant="heading">
        {t('auth.phoneTitle')}
      </AppText>
      <AppText color="textSecondary">{t('auth.phoneMessage')}</AppText>
      <FormField
        component={PhoneField}
        control={control}
        name="phone"
        rules={{
          validate: phone =>
            parsePhone(phone) !== null || t('errors.invalid_phone'),
        }}
        label={t('auth.phoneLabel')}
        placeholder={t('auth.phonePlaceholder')}
        hint={t('auth.phoneHint')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitPhone}
      />
      <ErrorBanner error={error} onRetry={submitPhone} />
      <Button
        title={t('auth.sendCode')}
        isLoading={isSubmitting}
        onPress={submitPhone}
      />
      {error?.code === 'rate_limited' && (
        <Button
          variant="secondary"
          title={t('auth.haveCode')}
          onPress={() =>
            onCodeSent({
              phone: originalArgs.phone,
              resendAfterSeconds: error.params.retryAfterSeconds,
            })
          }
        />
      )}
      <Button
        isCompact
        role="link"
        variant="text"
        title={t('common.privacyPolicy')}
        onPress={() => openLink(privacyUrl)}
      />
    </Card>
  );
}
