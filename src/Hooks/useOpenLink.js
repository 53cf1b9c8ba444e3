import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '../Components/Common/Toast';

/** Returns `openLink(url)`, which hands a web or `tel:` link to the phone, or says that it cannot. */
export function useOpenLink() {
  const {t} = useTranslation();
  const showToast = useToast();
  return async function openLink(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(t('common.linkFailed'), 'alert-circle');
    }
  };
}
