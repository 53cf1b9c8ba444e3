import {useTranslation} from 'react-i18next';
import {Screen} from '../../Components/Common/Screen';

export function HomeScreen() {
  const {t} = useTranslation();
  return <Screen title={t('common.tabs.Home')} />;
}
