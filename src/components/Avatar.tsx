import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {makeStyles, radius, sizes} from '../theme';
import {getInitials} from '../utils/text';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  /** An absolute URL. The initials show until it loads, and if it fails. */
  photoUrl?: string | null;
  size?: 'regular' | 'large';
}

export function Avatar({
  name,
  photoUrl,
  size = 'regular',
}: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText
        variant={size === 'large' ? 'title' : 'body'}
        weight="bold"
        color="primaryText"
        maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image
          testID="avatar-photo"
          source={{uri: photoUrl}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
    overflow: 'hidden',
  },
  regular: {width: sizes.touchTarget, height: sizes.touchTarget},
  large: {width: 84, height: 84},
}));
