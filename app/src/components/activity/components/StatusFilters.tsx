import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui';
import { ACTIVITY_FILTERS, type ActivityFilter } from '../hooks/useActivity';

interface StatusFiltersProps {
  selectedFilter: ActivityFilter;
  onSelect: (filter: ActivityFilter) => void;
}

export function StatusFilters({
  selectedFilter,
  onSelect,
}: StatusFiltersProps) {
  const { t } = useTranslation('activity');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {ACTIVITY_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          selected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.page },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
