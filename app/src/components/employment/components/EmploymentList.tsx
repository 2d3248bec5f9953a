import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { OfflineBanner, RadioOption } from '../../ui';
import type { EmploymentSelection } from '../hooks/useEmploymentSelection';

interface EmploymentListProps {
  selection: EmploymentSelection;
}

export function EmploymentList({ selection }: EmploymentListProps) {
  const { t } = useTranslation('employment');
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <View role="radiogroup" style={styles.list}>
        {selection.employments.map(({ id, employerName, status }) => {
          const statusText = t(`status.${status}`);
          return (
            <RadioOption
              key={id}
              label={employerName}
              description={
                id === selection.linkedId
                  ? t('linkedStatus', { status: statusText })
                  : statusText
              }
              selected={id === selection.selectedId}
              disabled={selection.linkMutation.isPending}
              onPress={() => selection.selectEmployment(id)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
