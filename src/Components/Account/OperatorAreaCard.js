import {useTranslation} from 'react-i18next';
import {useResource} from '../../Hooks/useResource';
import {getOperatorSummary} from '../../Services/Api/operatorApi';
import {SectionedCard} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

/** The way into the operator area, with the number of receipts that wait. */
export function OperatorAreaCard({onPress}) {
  const {t} = useTranslation();
  const count = useResource(getOperatorSummary).data?.receiptCount;
  return (
    <SectionedCard>
      <ListRow
        icon="badge-account-outline"
        tone="warning"
        title={t('account.operatorArea')}
        subtitle={
          count > 0
            ? t('account.receiptsWaiting', {count})
            : t('account.operatorHint')
        }
        onPress={onPress}
      />
    </SectionedCard>
  );
}
