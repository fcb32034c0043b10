import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {IconButton} from '../../components/IconButton';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {disabledStyle} from '../../theme';
import {capitalize} from '../../utils/text';
import {hasMonthStarted, listMonthsOfYear} from './months';

interface MonthSheetProps extends SheetProps {
  onSelect: (month: string) => void;
}

export function MonthSheet({
  onSelect,
  ...sheetProps
}: MonthSheetProps): ReactNode {
  const {t} = useTranslation('income');
  const {today, formatPattern, formatMonthAndYear} = useDateFormatter();
  const currentYear = Number(formatPattern(today, 'YYYY'));
  const [year, setYear] = useState(currentYear);

  return (
    <BottomSheet {...sheetProps} title={t('months.title')}>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('months.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText aria-live="polite" variant="heading">
          {year}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('months.nextYear')}
          disabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <Columns minColumnWidth={90}>
        {listMonthsOfYear(year).map(month => (
          <Button
            key={month}
            variant="secondary"
            size="compact"
            label={capitalize(formatPattern(month, 'MMMM'))}
            aria-label={formatMonthAndYear(month)}
            disabled={!hasMonthStarted(month, today)}
            style={!hasMonthStarted(month, today) && disabledStyle}
            onPress={() => {
              sheetProps.onClose();
              onSelect(month);
            }}
          />
        ))}
      </Columns>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
