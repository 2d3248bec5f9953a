import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.chips}>
      {ACTIVITY_FILTERS.map((filter) => (
        <Chip
          key={filter}
          compact
          label={t(`filters.${filter}`)}
          selected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
