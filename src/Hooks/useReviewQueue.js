import {useEffect, useState} from 'react';
import {listReceiptReviews} from '../Services/Api/reviewsApi';
import {findNextReview} from '../Services/reviewQueue';
import {usePagedResource} from './useResource';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Steps through the receipts under review. The current one is pinned: a refresh updates its
 * details, and only `showNext` replaces it.
 * @param {string} [firstBookingId] Starts with this booking's receipt.
 */
export function useReviewQueue(firstBookingId) {
  const resource = usePagedResource(listReceiptReviews, undefined, {
    pollingInterval: REFRESH_INTERVAL_MS,
  });
  const {data, error, isFetching, fetchNextPage} = resource;
  const [bookingId, setBookingId] = useState(firstBookingId);
  const [pinnedReview, setPinnedReview] = useState(null);
  const [skippedIds, setSkippedIds] = useState([]);
  // A reviewed receipt stays in `data` until the next refresh succeeds.
  const [reviewedIds, setReviewedIds] = useState([]);

  const loadedReviews = data?.items ?? [];
  const reviews = loadedReviews.filter(({id}) => !reviewedIds.includes(id));
  const staleCount = loadedReviews.length - reviews.length;
  const hasNextPage = Boolean(fetchNextPage);
  const queuedReview = pinnedReview
    ? reviews.find(({id}) => id === pinnedReview.id)
    : findNextReview(reviews, {skippedIds, bookingId, hasNextPage});
  const needsNextPage =
    hasNextPage && !queuedReview && !reviewedIds.includes(pinnedReview?.id);

  if (queuedReview && queuedReview !== pinnedReview) {
    setPinnedReview(queuedReview);
  }

  // A fast reply can arrive without a render in which `isFetching` is true, hence the length.
  useEffect(() => {
    if (needsNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [error, fetchNextPage, isFetching, loadedReviews.length, needsNextPage]);

  function showNext() {
    if (queuedReview) {
      setSkippedIds([
        ...skippedIds.filter(id => id !== queuedReview.id),
        queuedReview.id,
      ]);
    }
    setBookingId(undefined);
    setPinnedReview(null);
  }

  return {
    resource,
    review: pinnedReview,
    isLoading: !pinnedReview && (!data || needsNextPage),
    /** The pinned or requested receipt has left the queue. */
    isReviewed:
      Boolean(pinnedReview || bookingId) && !queuedReview && !needsNextPage,
    /** Counted from 1; 0 when no receipt of the queue is pinned. */
    position: reviews.indexOf(queuedReview) + 1,
    totalCount: (data?.totalCount ?? 0) - staleCount,
    markReviewed: id => setReviewedIds(ids => [...ids, id]),
    showNext,
  };
}
