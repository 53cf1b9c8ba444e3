import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useCountdown} from '../../Hooks/useCountdown';
import {useServerNow} from '../../Hooks/useServerNow';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../Services/Api/authApi';
import {addTime, formatCountdown} from '../../Services/dateTime';
import {isRetryable} from '../../Services/errorMessage';
import {formatPhone} from '../../Services/phone';
import {startSession} from '../../Services/session';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ErrorBanner} from '../Common/ErrorBanner';
import {Column} from '../Common/Layout';
import {CODE_LENGTH, CodeInput} from './CodeInput';

function ResendButton({waitSeconds, isLoading, onPress}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const [availableAt] = useState(() => addTime(now, waitSeconds, 'seconds'));
  const secondsLeft = useCountdown(availableAt);
  return (
    <Button
      isCompact
      variant="text"
      title={
        secondsLeft > 0
          ? t('auth.resendIn', {time: formatCountdown(secondsLeft)})
          : t('auth.resend')
      }
      isDisabled={secondsLeft > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

/** Takes the SMS code and starts the session. The sixth digit submits it. */
export function CodeStep({
  sentCode: {phone, resendAfterSeconds},
  onChangePhone,
}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [lastSend, setLastSend] = useState({count: 1, resendAfterSeconds});
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [requestCode, resend] = useRequestSignInCodeMutation();
  const isCodeComplete = code.length === CODE_LENGTH;

  async function submitCode(typedCode) {
    const {data, error} = await verifyCode({
      phone,
      code: typedCode,
      language: i18n.language,
    });
    if (data) {
      dispatch(startSession(data));
    } else if (!isRetryable(error)) {
      setCode('');
    }
  }

  function handleChange(typedCode) {
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH && typedCode !== code) {
      submitCode(typedCode);
    }
  }

  async function handleResend() {
    verification.reset();
    const {data} = await requestCode({phone, language: i18n.language});
    if (data) {
      setLastSend({...data, count: lastSend.count + 1});
    }
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('auth.codeTitle')}
      </AppText>
      <AppText color="textSecondary">
        {t('auth.codeMessage', {phone: formatPhone(phone)})}
      </AppText>
      <CodeInput
        value={code}
        error={code === '' && verification.error}
        onChange={handleChange}
      />
      <ErrorBanner
        error={verification.error}
        onRetry={isCodeComplete && (() => submitCode(code))}
      />
      <ErrorBanner error={resend.error} />
      <Button
        title={t('common.signIn')}
        isDisabled={!isCodeComplete}
        isLoading={verification.isLoading}
        onPress={() => submitCode(code)}
      />
      <Column>
        <ResendButton
          key={lastSend.count}
          waitSeconds={lastSend.resendAfterSeconds}
          isLoading={resend.isLoading}
          onPress={handleResend}
        />
        <Button
          isCompact
          variant="text"
          title={t('auth.changePhone')}
          onPress={onChangePhone}
        />
      </Column>
    </Card>
  );
}
