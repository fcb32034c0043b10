import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CaseStatus} from '../../api/generated/client';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';

export interface CaseStatusFilterProps {
  /** Null matches every status. */
  status: CaseStatus | null;
  onStatusChange: (status: CaseStatus | null) => void;
}

const STATUS_FILTERS = ['open', 'closed', null] as const;

export function CaseStatusFilter({
  status,
  onStatusChange,
}: CaseStatusFilterProps): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'list'});

  return (
    <View style={styles.filter}>
      <ChipGroup label={t('filterLabel')}>
        {STATUS_FILTERS.map(value => (
          <Chip
            key={value ?? 'all'}
            label={t(`filters.${value ?? 'all'}`)}
            isSelected={value === status}
            onPress={() => onStatusChange(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
