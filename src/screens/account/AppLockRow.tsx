import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BiometryType} from '../../adapters/types';
import {IconTile} from '../../components/IconTile';
import {showToast} from '../../components/showToast';
import {SwitchRow} from '../../components/SwitchRow';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppLock} from '../../context/AppLockContext';
import {useIsAppActive} from '../../hooks/useIsAppActive';

export function AppLockRow(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'lock'});
  const {biometrics} = useAdapters();
  const {isEnabled, setEnabled} = useAppLock();
  const isAppActive = useIsAppActive();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  // Runs again on return to the app, in case the lawyer has just enrolled in Settings.
  useEffect(() => {
    if (isAppActive) {
      void biometrics.getBiometryType().then(setBiometryType);
    }
  }, [biometrics, isAppActive]);

  async function changeSetting(value: boolean): Promise<void> {
    if (!(await setEnabled(value))) {
      showToast(t('failed'), 'error');
    }
  }

  return (
    <SwitchRow
      title={t(`setting.${biometryType ?? 'unavailable'}`)}
      subtitle={t(
        biometryType === null ? 'unavailableDetail' : 'settingDetail',
      )}
      leading={
        <IconTile
          icon={biometryType === 'face' ? ScanFace : FingerprintPattern}
        />
      }
      value={isEnabled}
      disabled={biometryType === null && !isEnabled}
      onValueChange={changeSetting}
    />
  );
}
