import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useServerNow} from '../../Hooks/useServerNow';
import {formatRecentTime} from '../../Services/dateTime';
import {formatApiError} from '../../Services/errorMessage';
import {Banner} from './Banner';
import {ErrorBanner} from './ErrorBanner';
import {ScrollContent} from './ScrollContent';
import {CardListSkeleton} from './Skeleton';
import {StateMessage} from './StateMessage';

/** Above a resource's data: says that it is an old copy, when offline or when a refresh failed. */
export function StaleDataBanner({resource}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const now = useServerNow();
  if (!isOffline) {
    return <ErrorBanner error={resource.error} onRetry={resource.refetch} />;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={t('common.offlineSince', {
        time: formatRecentTime(resource.updatedAt, now),
      })}
    />
  );
}

/** In place of a resource that has no data yet: its skeleton, or why it failed, with Retry. */
export function ResourcePlaceholder({
  resource: {error, refetch},
  skeleton = <CardListSkeleton />,
}) {
  const {t} = useTranslation();
  if (!error) {
    return skeleton;
  }
  const isUnreachable = error.code === 'network_unreachable';
  return (
    <StateMessage
      illustration={isUnreachable ? 'offline' : 'error'}
      title={t(isUnreachable ? 'common.offlineTitle' : 'common.errorTitle')}
      message={formatApiError(error)}
      actionTitle={t('common.retry')}
      onAction={refetch}
    />
  );
}

/**
 * Scrolling content for one Resource, with its loading, error and offline states.
 * `children` is a function of the data; `header` shows in every state.
 */
export function ResourceView({
  resource,
  header,
  skeleton,
  children,
  ...scrollProps
}) {
  return (
    <ScrollContent onRefresh={resource.refetch} {...scrollProps}>
      {header}
      {resource.data ? (
        <>
          <StaleDataBanner resource={resource} />
          {children(resource.data)}
        </>
      ) : (
        <ResourcePlaceholder resource={resource} skeleton={skeleton} />
      )}
    </ScrollContent>
  );
}
