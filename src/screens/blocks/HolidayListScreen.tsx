import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StackHeader} from '../../components/StackHeader';
import {useHolidays} from '../../hooks/resources/blocks';
import {HolidayCard} from './HolidayCard';

export function HolidayListScreen(): ReactNode {
  const {t} = useTranslation('blocks');
  const query = useHolidays();

  return (
    <Screen header={<StackHeader title={t('holidays.title')} />}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton hasSectionHeader />}
        errorTitle={t('holidays.errorTitle')}>
        {({items}) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <AppText color="textMuted">{t('holidays.introduction')}</AppText>
            {items.map(holiday => (
              <HolidayCard key={holiday.date} holiday={holiday} />
            ))}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
