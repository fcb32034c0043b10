import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useInputBoxStyles} from '../../components/form/useInputBoxStyles';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';

export function FeedLinkCard({url}: {url: string}): ReactNode {
  const boxStyles = useInputBoxStyles();
  const {t} = useTranslation('calendarFeed');
  const {shareSheet} = useAdapters();

  function shareLink(): void {
    shareSheet
      .shareText(url)
      .catch(() => showToast(t('link.shareFailed'), 'error'));
  }

  return (
    <Card>
      <SectionHeader placement="card" title={t('link.title')} />
      <View style={boxStyles.box}>
        <Icon icon={Lock} color="primaryText" />
        <AppText numberOfLines={1}>{url}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {t('link.hint')}
      </AppText>
      <Button icon={Share} label={t('link.share')} onPress={shareLink} />
    </Card>
  );
}
