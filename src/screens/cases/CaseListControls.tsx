import {useNavigation} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {CaseStatus} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';

interface CaseListControlsProps {
  status: CaseStatus | null;
  onStatusChange: (status: CaseStatus | null) => void;
  /** Hides the shortcuts, which leaves room for results above the keyboard. */
  isSearching: boolean;
  style: StyleProp<ViewStyle>;
}

const STATUS_FILTERS = ['open', 'closed', null] as const;

export function CaseListControls({
  status,
  onStatusChange,
  isSearching,
  style,
}: CaseListControlsProps): ReactNode {
  const {t} = useTranslation(['cases', 'agenda', 'clients']);
  const navigation = useNavigation();
  const shortcutProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.shortcut,
  } as const;

  return (
    <View style={[styles.controls, style]}>
      {!isSearching && (
        <View style={styles.shortcuts}>
          <Button
            {...shortcutProps}
            icon={Gavel}
            label={t('agenda:title')}
            onPress={() => navigation.navigate('Agenda')}
          />
          <Button
            {...shortcutProps}
            icon={Users}
            label={t('clients:list.title')}
            onPress={() => navigation.navigate('ClientList')}
          />
        </View>
      )}
      <ChipGroup label={t('list.filterLabel')}>
        {STATUS_FILTERS.map(value => (
          <Chip
            key={value ?? 'all'}
            label={t(`list.filters.${value ?? 'all'}`)}
            isSelected={value === status}
            onPress={() => onStatusChange(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md},
  shortcuts: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  shortcut: {flexGrow: 1},
});
