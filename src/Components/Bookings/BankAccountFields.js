import {useTranslation} from 'react-i18next';
import {isValidAccountNumber} from '../../Services/refunds';
import {FormField} from '../Forms/FormField';
import {NameField} from '../Forms/NameField';

const MAX_BANK_NAME_LENGTH = 100;

export const EMPTY_BANK_ACCOUNT = {
  bankName: '',
  accountNumber: '',
  accountHolder: '',
};

/** The fields of a BankAccount. `form` is the result of `useForm` with EMPTY_BANK_ACCOUNT. */
export function BankAccountFields({form: {control, setFocus}}) {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="bankName"
        label={t('refund.bankName')}
        placeholder={t('refund.bankNamePlaceholder')}
        rules={{
          validate: name => name.trim() !== '' || t('refund.bankNameRequired'),
        }}
        maxLength={MAX_BANK_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('accountNumber')}
      />
      <FormField
        control={control}
        name="accountNumber"
        label={t('refund.accountNumber')}
        rules={{
          validate: number =>
            isValidAccountNumber(number) || t('errors.invalid_account_number'),
        }}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('accountHolder')}
      />
      <NameField
        control={control}
        name="accountHolder"
        label={t('refund.accountHolder')}
        hint={t('refund.accountHolderHint')}
        enterKeyHint="done"
      />
    </>
  );
}
