import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ApiError} from '../../api/errors';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useConnectivity} from '../../context/ConnectivityContext';
import {translateError, translateFieldError} from '../../i18n/errorMessages';
import {makeStyles, radius, spacing} from '../../theme';
import type {ProfilePhoto} from './useProfilePhoto';

export function PhotoUploadStatus({photo}: {photo: ProfilePhoto}): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation(['profile', 'common']);
  const {isOnline} = useConnectivity();
  const {uploadError, uploadProgress} = photo;

  if (uploadError !== null) {
    // A field error means that the server refused this file, so a retry cannot succeed.
    const fieldError =
      uploadError instanceof ApiError
        ? uploadError.fieldErrors.at(0)
        : undefined;
    const retryAction = {
      label: t('common:actions.retry'),
      disabled: !isOnline,
      onPress: photo.retryUpload,
    };
    return (
      <Banner
        tone="danger"
        title={t('photo.uploadFailed')}
        message={
          fieldError
            ? translateFieldError(fieldError.code)
            : translateError(uploadError)
        }
        action={fieldError ? undefined : retryAction}
      />
    );
  }
  if (uploadProgress === null) {
    return null;
  }

  const percentage = Math.round(uploadProgress * 100);
  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t('photo.uploading')}
        caption={`${percentage}%`}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('photo.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  track: {borderRadius: radius.full, backgroundColor: colors.primarySoft},
  fill: {
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
