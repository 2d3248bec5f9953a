import type { Withdrawal } from '@folego/core';
import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TabScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { spacing } from '../../theme';
import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryPlaceholder,
  RefreshFailedBanner,
  Screen,
  ScreenTitle,
  useRefreshControl,
} from '../ui';
import { getRequestKind } from '../withdrawal';
import { ActivityItem } from './components/ActivityItem';
import { DebtOverview } from './components/DebtOverview';
import { StatusFilters } from './components/StatusFilters';
import { useActivity, type ActivityFilter } from './hooks/useActivity';

export function ActivityScreen({ navigation }: TabScreenProps<'Activity'>) {
  const { t } = useTranslation(['activity', 'ui']);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const query = useActivity(filter);
  // The unfiltered first page keeps the totals on screen while a filter loads.
  const overview = useActivity('all').data?.pages[0];
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.activity })
  );
  const withdrawals = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data]
  );
  const linkedEmployment = useAccount().data?.employment;
  const hasOtherEmployer = [
    ...withdrawals,
    ...(overview?.debts.filter((debt) => debt.outstandingCents > 0) ?? []),
  ].some(
    ({ employerName }) =>
      employerName !== linkedEmployment?.agreement.employerName
  );
  const emptyKey = filter === 'all' ? 'empty' : 'emptyFilter';

  function openReceipt(withdrawal: Withdrawal) {
    const { id, type } = withdrawal;
    // The receipt then opens at once, also offline.
    queryClient.setQueryData(queryKeys.withdrawal(id), withdrawal);
    navigation.navigate('Receipt', {
      id,
      kind: getRequestKind(type),
    });
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={t('title')} />
      {query.data && <OfflineBanner message={t('offline')} />}
      <RefreshFailedBanner query={query} />
      {overview && overview.items.length > 0 && (
        <>
          <DebtOverview overview={overview} showsEmployer={hasOtherEmployer} />
          <StatusFilters selectedFilter={filter} onSelect={setFilter} />
        </>
      )}
    </View>
  );

  return (
    <Screen variant="tab" scrollable={false}>
      <FlashList
        data={withdrawals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ActivityItem
            withdrawal={item}
            showsEmployer={hasOtherEmployer}
            onPress={() => openReceipt(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={List}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t(query.isFetchNextPageError ? 'ui:retry' : 'loadMore')}
              variant="secondary"
              busy={query.isFetching}
              disabled={!isOnline}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
