import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useAdapters} from '../../context/AdaptersContext';
import {useOpenUrl} from '../../hooks/useOpenUrl';

export function SubscriptionSteps({url}: {url: string}): ReactNode {
  const {t} = useTranslation('calendarFeed');
  const {device} = useAdapters();
  const openUrl = useOpenUrl();

  return (
    <>
      <SectionHeader title={t('steps.title')} />
      <ListGroup>
        {device.platform === 'ios' && (
          <ListRow
            title={t('steps.apple.name')}
            subtitle={t('steps.apple.instructions')}
            // iOS subscribes to a webcal link, but imports an https one only once.
            onPress={() => openUrl(url.replace(/^https?:/, 'webcal:'))}
          />
        )}
        <ListRow
          title={t('steps.google.name')}
          subtitle={t('steps.google.instructions')}
        />
        <ListRow
          title={t('steps.outlook.name')}
          subtitle={t('steps.outlook.instructions')}
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('steps.delayHint')}
      </AppText>
    </>
  );
}
