import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../Components/Common/IconButton';
import {
  ResourcePlaceholder,
  StaleDataBanner,
} from '../../../Components/Common/ResourceView';
import {Screen} from '../../../Components/Common/Screen';
import {ScrollContent} from '../../../Components/Common/ScrollContent';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {AlreadyReviewedBanner} from '../../../Components/Operator/Finance/Review/AlreadyReviewedBanner';
import {ReceiptPreview} from '../../../Components/Operator/Finance/Review/ReceiptPreview';
import {ReviewActions} from '../../../Components/Operator/Finance/Review/ReviewActions';
import {ReviewResult} from '../../../Components/Operator/Finance/Review/ReviewResult';
import {ReviewSkeleton} from '../../../Components/Operator/Finance/Review/ReviewSkeleton';
import {ReviewSummary} from '../../../Components/Operator/Finance/Review/ReviewSummary';
import {ReviewWarnings} from '../../../Components/Operator/Finance/Review/ReviewWarnings';
import {useDebouncedValue} from '../../../Hooks/useDebouncedValue';
import {useReviewQueue} from '../../../Hooks/useReviewQueue';
import {useReviewReceiptMutation} from '../../../Services/Api/reviewsApi';
import {spacing} from '../../../Theme';

// Longer than a double tap. On a small screen, Approve appears where Next receipt was.
const INPUT_LOCK_MS = 600;

/** Approves or rejects transfer receipts, one at a time. Route params: `{bookingId?}`, to show first. */
export function PaymentReviewScreen({navigation, route}) {
  const {t} = useTranslation();
  const queue = useReviewQueue(route.params?.bookingId);
  const {resource, review, position, totalCount, isReviewed} = queue;
  const [reviewReceipt, submission] = useReviewReceiptMutation();
  const awaitsDecision = Boolean(review) && !isReviewed;
  const isLocked = useDebouncedValue(review?.id, INPUT_LOCK_MS) !== review?.id;

  async function submitDecision(decision) {
    const {data, error} = await reviewReceipt({
      paymentId: review.id,
      ...decision,
    });
    if (data || error.code === 'already_reviewed') {
      queue.markReviewed(review.id);
    }
  }

  function showNext() {
    submission.reset();
    queue.showNext();
  }

  const nextAction =
    totalCount > 0
      ? {actionTitle: t('review.next'), onAction: showNext}
      : {actionTitle: t('common.done'), onAction: navigation.goBack};

  function renderContent() {
    if (queue.isLoading) {
      return (
        <ResourcePlaceholder
          resource={resource}
          skeleton={<ReviewSkeleton />}
        />
      );
    }
    if (!review) {
      const stateKey = isReviewed ? 'review.alreadyReviewed' : 'review.empty';
      return (
        <StateMessage
          illustration="paid"
          title={t(`${stateKey}.title`)}
          message={t(`${stateKey}.message`)}
          {...nextAction}
        />
      );
    }
    // The result has no footer, so repeated taps on Approve cannot reach the next receipt.
    if (submission.data?.id === review.id) {
      return (
        <ReviewResult
          booking={review.booking}
          payment={submission.data}
          {...nextAction}
        />
      );
    }
    return (
      <>
        <StaleDataBanner resource={resource} />
        {isReviewed && <AlreadyReviewedBanner {...nextAction} />}
        <ReviewSummary
          review={review}
          onOpenBooking={() =>
            navigation.navigate('OperatorBooking', {
              bookingId: review.booking.id,
            })
          }
        />
        {!isReviewed && <ReviewWarnings review={review} />}
        <ReceiptPreview review={review} />
      </>
    );
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={
        position > 0
          ? t('review.position', {position, totalCount})
          : totalCount > 0 && t('review.waiting', {count: totalCount})
      }
      onBack={navigation.goBack}
      actions={
        position > 0 &&
        totalCount > 1 && (
          <IconButton
            icon="skip-next"
            label={t('review.skip')}
            isDisabled={submission.isLoading}
            onPress={showNext}
          />
        )
      }
      footer={
        awaitsDecision && (
          <ReviewActions
            key={review.id}
            review={review}
            isLocked={isLocked}
            error={submission.error}
            onSubmit={submitDecision}
            onClearError={submission.reset}
          />
        )
      }>
      {/* A new key scrolls to the top, where a change of receipt or status shows. */}
      <ScrollContent
        key={`${review?.id}/${isReviewed}`}
        onRefresh={resource.refetch}
        contentStyle={awaitsDecision && styles.aboveFooter}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveFooter: {paddingBottom: spacing.md},
});
