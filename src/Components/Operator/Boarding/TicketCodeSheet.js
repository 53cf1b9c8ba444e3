import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {validateTicketCode} from '../../../Services/checkIn';
import {Button} from '../../Common/Button';
import {FormField} from '../../Forms/FormField';
import {BottomSheet} from '../../Sheets/BottomSheet';

/** Takes a typed ticket code, for a ticket that the camera cannot read. */
export function TicketCodeSheet({initialCode, onSubmit, onClose}) {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {code: initialCode},
  });
  const submitCode = handleSubmit(({code}) => onSubmit(code));
  return (
    <BottomSheet
      title={t('checkIn.code.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('checkIn.submit')}
          isLoading={formState.isSubmitting}
          onPress={submitCode}
        />
      }>
      <FormField
        control={control}
        name="code"
        rules={{validate: validateTicketCode}}
        label={t('checkIn.code.label')}
        hint={t('checkIn.code.hint')}
        maxLength={30}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
    </BottomSheet>
  );
}
