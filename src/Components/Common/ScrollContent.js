import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../Theme';

/** Returns the props of a screen's ScrollView or list: margins, bottom clearance and pull to refresh. */
export function useScrollProps({onRefresh, refreshControlProps, contentStyle}) {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const paddingBottom =
    insets.bottom + spacing.lg + (isInTab ? sizes.tabBar + spacing.md : 0);
  return {
    contentContainerStyle: [styles.content, {paddingBottom}, contentStyle],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
        {...refreshControlProps}
      />
    ),
  };
}

/** A screen's scrolling content, with 12 dp between its children. */
export function ScrollContent({
  onRefresh,
  refreshControlProps,
  contentStyle,
  ...props
}) {
  return (
    <ScrollView
      {...useScrollProps({onRefresh, refreshControlProps, contentStyle})}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
