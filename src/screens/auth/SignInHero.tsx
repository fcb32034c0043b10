import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {displayName} from '../../../app.json';
import {AppText} from '../../components/AppText';
import {HeaderText} from '../../components/HeaderText';
import {Logo} from '../../components/Logo';
import {useWindowSize} from '../../hooks/useWindowSize';
import {makeStyles, radius, spacing} from '../../theme';

/** The next sibling covers this much of the hero's bottom edge. */
const OVERLAP = 2 * spacing.xl;

export function SignInHero(): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  // On a short window the stacked layout pushes the submit button off the screen.
  const isStacked = !useWindowSize().isShort;

  return (
    <View style={styles.hero}>
      <View style={isStacked ? styles.stackedBrand : styles.inlineBrand}>
        <View style={styles.logo}>
          <Logo size={isStacked ? 64 : 48} />
        </View>
        <HeaderText variant="display">{displayName}</HeaderText>
      </View>
      <AppText variant="strong" color="onHeader">
        {t('signIn.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  hero: {
    gap: spacing.sm,
    marginBottom: -OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl + spacing.md,
    paddingBottom: OVERLAP + spacing.xl,
    borderBottomRightRadius: 3 * radius.header,
    backgroundColor: colors.header,
  },
  stackedBrand: {gap: spacing.md, paddingTop: spacing.xl},
  inlineBrand: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  // Offsets the blank margin of the drawing, so that it aligns with the text.
  logo: {marginLeft: -spacing.sm},
}));
