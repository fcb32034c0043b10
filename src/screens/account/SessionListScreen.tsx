import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SessionItem} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {Banner} from '../../components/Banner';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useSessions} from '../../hooks/resources/sessions';
import {useSheet} from '../../hooks/useSheet';
import {spacing} from '../../theme';
import {RevokeSessionSheet} from './RevokeSessionSheet';
import {SessionCard} from './SessionCard';

export function SessionListScreen(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'sessions'});
  const sessionsQuery = useSessions();
  const revokeSheet = useSheet();
  const [selectedSession, setSelectedSession] = useState<SessionItem>();
  const sessions = flattenPages(sessionsQuery.data);

  function openRevokeSheet(session: SessionItem): void {
    setSelectedSession(session);
    revokeSheet.open();
  }

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <PagedList
        query={sessionsQuery}
        rows={sessions}
        skeleton={<ListSkeleton rowCount={3} />}
        errorTitle={t('errorTitle')}
        renderItem={({item}) => (
          <SessionCard session={item} onRevoke={() => openRevokeSheet(item)} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {sessions.length > 1 ? (
              <Banner tone="primary" icon={Info} message={t('unrecognized')} />
            ) : (
              <Banner
                tone="success"
                icon={ShieldCheck}
                message={t('onlyCurrent')}
              />
            )}
          </View>
        }
      />
      {selectedSession && (
        <RevokeSessionSheet {...revokeSheet.props} session={selectedSession} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({listHeader: {marginBottom: spacing.md}});
