import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {radius, spacing, toneColors, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextLink, type TextLinkProps} from './TextLink';

interface BannerProps {
  tone: Tone;
  /** A bold first sentence, with its own punctuation. */
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: TextLinkProps;
}

export function Banner({
  tone,
  title,
  message,
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="label"
          weight="regular"
          color={foreground}>
          {title ? (
            <AppText variant="label" weight="bold" color={foreground}>
              {title}{' '}
            </AppText>
          ) : null}
          {message}
        </AppText>
        {action && (
          <TextLink
            color={foreground}
            isUnderlined
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
