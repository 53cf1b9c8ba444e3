import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {Button} from '../../Common/Button';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {IconText} from '../../Common/IconText';
import {OfflineReason} from '../../Common/OfflineReason';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {DiscardGuard} from '../../Forms/DiscardGuard';

/** The screen around a schedule `form`: its submit button, errors and discard guard. Other props go to Screen. */
export function ScheduleFormFrame({
  form,
  submitTitle,
  error,
  onSubmit,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {isDirty, isSubmitted, isSubmitting, errors} = useFormState({
    control: form.control,
  });
  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    return onSubmit(values);
  });
  // A picker field cannot take focus, so an invalid one can be out of view.
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} onRetry={submitForm} />
          {hasInvalidFields && (
            <IconText
              icon="alert-circle"
              color="danger"
              text={t('schedules.form.hasErrors')}
            />
          )}
          <OfflineReason />
          <Button
            title={submitTitle}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
      {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
