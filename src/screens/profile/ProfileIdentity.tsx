import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeaderText} from '../../components/HeaderText';
import {IconLabel} from '../../components/IconLabel';
import {useLawyer} from '../../context/AuthContext';
import {maxFontScale, spacing} from '../../theme';
import {PhotoButton} from './PhotoButton';
import type {ProfilePhoto} from './useProfilePhoto';

export function ProfileIdentity({photo}: {photo: ProfilePhoto}): ReactNode {
  const {t} = useTranslation('profile');
  const {fullName, licenceNumber, city} = useLawyer();

  return (
    <View style={styles.row}>
      <PhotoButton photo={photo} />
      <View style={styles.texts}>
        <HeaderText variant="heading" numberOfLines={2}>
          {fullName}
        </HeaderText>
        <IconLabel
          icon={BadgeCheck}
          maxFontSizeMultiplier={maxFontScale.navigation}
          color="onHeader"
          label={t('licence', {number: licenceNumber})}
        />
        <IconLabel
          icon={MapPin}
          maxFontSizeMultiplier={maxFontScale.navigation}
          color="onHeader"
          label={city}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  texts: {flex: 1, gap: 2},
});
