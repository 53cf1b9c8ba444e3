import {useNavigation} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconText} from '../../../Components/Common/IconText';
import {Screen} from '../../../Components/Common/Screen';
import {ScrollContent} from '../../../Components/Common/ScrollContent';
import {DiscardGuard} from '../../../Components/Forms/DiscardGuard';
import {SubmitFooter} from '../../../Components/Sections/SubmitFooter';
import {useExclusiveAction} from '../../../Hooks/useExclusiveAction';

/** The screen around a schedule `form`: its submit button, errors and discard guard. */
export function ScheduleFormFrame({
  form,
  title,
  subtitle,
  submitTitle,
  error,
  onSubmit,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty, isSubmitted, errors} = useFormState({control: form.control});
  const [submitForm, isSubmitting] = useExclusiveAction(
    form.handleSubmit(values => {
      Keyboard.dismiss();
      return onSubmit(values);
    }),
  );
  // A picker field cannot take focus, so an invalid one can be out of view.
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <>
          {hasInvalidFields && (
            <IconText
              icon="alert-circle"
              color="danger"
              text={t('schedules.form.hasErrors')}
            />
          )}
          <SubmitFooter
            title={submitTitle}
            error={error}
            isLoading={isSubmitting}
            onSubmit={submitForm}
            onSignIn={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
