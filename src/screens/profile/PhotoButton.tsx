import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {PhotoSource} from '../../adapters/types';
import {ActionSheet, type SheetAction} from '../../components/ActionSheet';
import {AppPressable} from '../../components/AppPressable';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {useAppTheme} from '../../context/AppThemeContext';
import {useLawyer} from '../../context/AuthContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSheet} from '../../hooks/useSheet';
import {makeStyles, radius, sizes, spacing} from '../../theme';
import {PhotoPermissionSheet} from './PhotoPermissionSheet';
import type {ProfilePhoto} from './useProfilePhoto';

const BADGE_SIZE = 36;

export function PhotoButton({photo}: {photo: ProfilePhoto}): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('profile', {keyPrefix: 'photo'});
  const {colors} = useAppTheme();
  const {isOnline} = useConnectivity();
  const {fullName} = useLawyer();
  const actionSheet = useSheet();
  const permissionSheet = useSheet();
  const [lastSource, setLastSource] = useState<PhotoSource>('library');

  function pickFromSource(source: PhotoSource): void {
    setLastSource(source);
    void photo.changePhoto(source, permissionSheet.open);
  }

  const actions: SheetAction[] = [
    {
      label: t('library'),
      icon: Images,
      onPress: () => pickFromSource('library'),
    },
    {label: t('camera'), icon: Camera, onPress: () => pickFromSource('camera')},
  ];
  if (photo.photoUrl !== null) {
    actions.push({
      label: t('remove'),
      icon: Trash,
      isDestructive: true,
      onPress: photo.removePhoto,
    });
  }

  return (
    <View>
      <Avatar name={fullName} photoUrl={photo.photoUrl} size="large" />
      <AppPressable
        aria-label={t('change')}
        disabled={!isOnline || photo.isSaving}
        onPress={actionSheet.open}
        style={styles.ring}>
        {isOnline && (
          <View aria-hidden style={styles.badge}>
            {photo.isSaving ? (
              <ActivityIndicator color={colors.onHeaderSelected} />
            ) : (
              <Icon
                icon={Camera}
                color="onHeaderSelected"
                size={sizes.iconMedium}
              />
            )}
          </View>
        )}
      </AppPressable>
      <ActionSheet
        {...actionSheet.props}
        title={t('title')}
        subtitle={t('subtitle')}
        actions={actions.map(action => ({...action, disabled: !isOnline}))}
      />
      <PhotoPermissionSheet {...permissionSheet.props} source={lastSource} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.headerSelected,
  },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.headerSelected,
  },
}));
