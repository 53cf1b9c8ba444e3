import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {formatPhone} from '../../Services/phone';
import {ListRow} from '../Common/ListRow';

/** A ListRow that shows a phone number and opens the dialler. */
export function CallRow({phone, ...props}) {
  return (
    <ListRow
      icon="phone-outline"
      subtitle={formatPhone(phone)}
      onPress={() => Linking.openURL(`tel:${phone.replace(/\s/g, '')}`)}
      {...props}
    />
  );
}

/** A CallRow for the operator's support number. It needs the server's config. */
export function SupportRow(props) {
  const {t} = useTranslation();
  const {supportPhone} = useAppConfig();
  return (
    <CallRow
      icon="headset"
      title={t('common.callSupport')}
      phone={supportPhone}
      {...props}
    />
  );
}
