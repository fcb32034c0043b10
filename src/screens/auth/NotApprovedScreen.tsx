import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandHeader} from '../../components/BrandHeader';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {showToast} from '../../components/showToast';
import {TextLink} from '../../components/TextLink';
import {useAuth, useLawyer} from '../../context/AuthContext';
import {useApprovalCheck} from '../../hooks/resources/profile';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {spacing} from '../../theme';
import type {AppScreenProps} from '../../types/navigation';

export function NotApprovedScreen({
  navigation,
}: AppScreenProps<'NotApproved'>): ReactNode {
  const {t} = useTranslation('auth');
  const {signOut} = useAuth();
  const {approvalStatus, rejectionReason, email} = useLawyer();
  const approvalCheck = useApprovalCheck();
  // Asked here so that the moderator's decision can be notified.
  useNotificationPermission();

  function checkAgain(): void {
    approvalCheck.mutate(undefined, {
      onSuccess: profile => {
        if (profile.approvalStatus === approvalStatus) {
          showToast(t('notApproved.unchanged'), 'info');
        }
      },
    });
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <Button
            label={t('notApproved.checkAgain')}
            icon={RefreshCw}
            isLoading={approvalCheck.isPending}
            onPress={checkAgain}
          />
          <Button label={t('signOut')} variant="text" onPress={signOut} />
        </>
      }>
      <ScreenScrollView>
        <View style={styles.status}>
          {approvalStatus === 'rejected' ? (
            <EmptyState
              icon={ShieldX}
              tone="danger"
              title={t('notApproved.rejectedTitle')}
              message={t('notApproved.rejectedMessage')}
            />
          ) : (
            <EmptyState
              icon={Hourglass}
              tone="warning"
              title={t('notApproved.pendingTitle')}
              message={t('notApproved.pendingMessage')}
            />
          )}
          {rejectionReason !== null && (
            <Card>
              <View>
                <AppText variant="caption" weight="medium" color="textMuted">
                  {t('notApproved.reason')}
                </AppText>
                <AppText selectable>{rejectionReason}</AppText>
              </View>
            </Card>
          )}
        </View>
        <AppText variant="caption" color="textMuted" align="center">
          {t('notApproved.account', {email})}
        </AppText>
        <TextLink
          label={t('notApproved.deleteAccount')}
          color="danger"
          style={styles.deletionLink}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {marginVertical: 'auto'},
  deletionLink: {marginVertical: -spacing.sm},
});
