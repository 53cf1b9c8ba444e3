import {useTranslation} from 'react-i18next';
import {AppText} from '../Common/AppText';
import {ProgressBar} from '../Common/ProgressBar';

/** How much of the receipt has been sent. `fraction` is from 0 to 1. */
export function UploadProgress({fraction}) {
  const {t} = useTranslation();
  const label = t('payment.receipt.progress', {
    percent: Math.round(fraction * 100),
  });
  return (
    <>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
}
