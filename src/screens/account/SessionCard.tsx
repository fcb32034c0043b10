import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SessionItem} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Tag} from '../../components/Tag';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';

interface SessionCardProps {
  session: SessionItem;
  onRevoke: () => void;
}

export function SessionCard({session, onRevoke}: SessionCardProps): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'sessions'});
  const {isOnline} = useConnectivity();
  const {formatDateTime, formatShortDate} = useDateFormatter();
  const {isCurrent} = session;
  const device = session.deviceName ?? t('unknownDevice');

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={Smartphone} tone={isCurrent ? 'primary' : 'neutral'} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="strong">{device}</AppText>
            {isCurrent && <Tag label={t('current')} />}
          </View>
          {!isCurrent && (
            <AppText variant="caption" color="textMuted">
              {t('lastUsed', {date: formatDateTime(session.lastUsedAt)})}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {t('signedIn', {date: formatShortDate(session.createdAt)})}
          </AppText>
        </View>
      </View>
      {!isCurrent && (
        <Button
          label={t('revoke')}
          aria-label={t('revokeLabel', {device})}
          icon={LogOut}
          variant="dangerSoft"
          size="compact"
          disabled={!isOnline}
          onPress={onRevoke}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
