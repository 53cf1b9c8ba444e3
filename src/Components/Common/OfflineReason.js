import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {AppText} from './AppText';

/** Says why the button beside it is disabled, while the app is offline. */
export function OfflineReason() {
  const {t} = useTranslation();
  return (
    useIsOffline() && (
      <AppText variant="caption" color="textSecondary" align="center">
        {t('common.offlineReason')}
      </AppText>
    )
  );
}
