import {ActivityIndicator, FlatList} from 'react-native';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {colors} from '../../Theme';
import {Column} from './Layout';
import {ResourcePlaceholder, StaleDataBanner} from './ResourceView';
import {useScrollProps} from './ScrollContent';

/**
 * A virtualised list of a Resource, with its loading, error, offline and `empty` states.
 * `items` defaults to `resource.data.items`; each needs an `id`. Other props go to FlatList.
 */
export function ResourceList({
  resource,
  items = resource.data?.items,
  renderItem,
  header,
  footer,
  empty,
  skeleton,
  contentStyle,
  ...listProps
}) {
  const {data, error, isFetching, refetch, fetchNextPage} = resource;
  const isOffline = useIsOffline();
  const isStale = Boolean(data) && (isOffline || Boolean(error));
  return (
    <FlatList
      {...useScrollProps({onRefresh: refetch, contentStyle})}
      data={items}
      renderItem={({item, index}) => renderItem(item, index)}
      onEndReached={() => !isFetching && !error && fetchNextPage?.()}
      ListHeaderComponent={
        header || isStale ? (
          <Column gap="md">
            {header}
            {isStale && <StaleDataBanner resource={resource} />}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        data ? (
          empty
        ) : (
          <ResourcePlaceholder resource={resource} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        fetchNextPage && isFetching ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          footer
        )
      }
      {...listProps}
    />
  );
}
