import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {removePracticeQueries} from '../../api/queryClient';
import {BrandHeader} from '../../components/BrandHeader';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAdapters, useServices} from '../../context/AdaptersContext';
import {useConnectivity} from '../../context/ConnectivityContext';

export function CrashScreen({onRestart}: {onRestart: () => void}): ReactNode {
  const {t} = useTranslation('errors', {keyPrefix: 'crash'});
  const {hideSplashScreen} = useAdapters();
  const {queryClient} = useServices();
  const {isOnline} = useConnectivity();

  // The navigator hides the splash screen, but it may be what crashed.
  useEffect(() => {
    void hideSplashScreen();
  }, [hideSplashScreen]);

  function restartApp(): void {
    // A cached record may be the cause. Offline the cache is kept, because nothing can replace it.
    if (isOnline) {
      removePracticeQueries(queryClient);
    }
    onRestart();
  }

  return (
    <Screen header={<BrandHeader />}>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('title')}
          message={t('message')}
          action={{label: t('restart'), icon: House, onPress: restartApp}}
        />
      </ScreenScrollView>
    </Screen>
  );
}
