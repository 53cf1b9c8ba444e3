import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useOpenLink} from '../../Hooks/useOpenLink';
import {formatPhone} from '../../Services/phone';
import {ListRow} from '../Common/ListRow';

/** A ListRow that shows a phone number and opens the dialler. */
export function CallRow({phone, ...props}) {
  const openLink = useOpenLink();
  return (
    <ListRow
      icon="phone-outline"
      subtitle={formatPhone(phone)}
      onPress={() => openLink(`tel:${phone.replace(/\s/g, '')}`)}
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
