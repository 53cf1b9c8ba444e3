import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {ChipSelector} from '../../../Components/Operator/ChipSelector';
import {CompletionSheet} from '../../../Components/Operator/Finance/Refunds/CompletionSheet';
import {RefundQueueCard} from '../../../Components/Operator/Finance/Refunds/RefundQueueCard';
import {ReversalCard} from '../../../Components/Operator/Finance/Refunds/ReversalCard';
import {usePagedResource} from '../../../Hooks/useResource';
import {
  listOpenRefunds,
  listReversals,
} from '../../../Services/Api/operatorRefundsApi';

const SEGMENTS = ['requested', 'unclaimed', 'reversals'];
// Another operator can send a refund while this list is open.
const REFRESH_INTERVAL_MS = 60_000;

/** The refunds to send, those that nobody has claimed, and chargebacks. */
export function RefundsScreen({navigation}) {
  const {t} = useTranslation();
  const [segment, setSegment] = useState('requested');
  const [refundToComplete, setRefundToComplete] = useState(null);
  // A sent refund stays in `data` until a refresh succeeds, and must not be transferred again.
  const [completedIds, setCompletedIds] = useState([]);
  const showsReversals = segment === 'reversals';
  const refunds = usePagedResource(listOpenRefunds, segment, {
    skip: showsReversals,
    pollingInterval: REFRESH_INTERVAL_MS,
  });
  const reversals = usePagedResource(listReversals, undefined, {
    skip: !showsReversals,
  });

  const resource = showsReversals ? reversals : refunds;

  function handleCompleted(refund) {
    setCompletedIds([...completedIds, refund.id]);
    setRefundToComplete(null);
  }

  const openBooking = booking =>
    navigation.navigate('OperatorBooking', {bookingId: booking.id});

  const renderItem = item =>
    showsReversals ? (
      <ReversalCard reversal={item} onOpenBooking={openBooking} />
    ) : (
      <RefundQueueCard
        item={item}
        onOpenBooking={openBooking}
        onRequest={refund => navigation.navigate('RefundRequest', {refund})}
        onComplete={setRefundToComplete}
      />
    );

  return (
    <Screen
      title={t('operator.refunds.title')}
      subtitle={t(`finance.refunds.${segment}.subtitle`)}
      onBack={navigation.goBack}>
      <ResourceList
        resource={resource}
        items={resource.data?.items.filter(
          ({id}) => !completedIds.includes(id),
        )}
        header={
          <ChipSelector
            options={SEGMENTS.map(value => ({
              value,
              label: t(`finance.refunds.${value}.label`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        }
        renderItem={renderItem}
        empty={
          <StateMessage
            illustration="paid"
            title={t(`finance.refunds.${segment}.emptyTitle`)}
            message={t(`finance.refunds.${segment}.emptyMessage`)}
          />
        }
      />
      {refundToComplete && (
        <CompletionSheet
          refund={refundToComplete}
          onCompleted={handleCompleted}
          onClose={() => setRefundToComplete(null)}
        />
      )}
    </Screen>
  );
}
