import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {TextLink} from '../../components/TextLink';
import {useLanguage} from '../../context/LanguageContext';
import {useOpenPrivacyNotice} from '../../hooks/useOpenPrivacyNotice';
import {makeStyles, sizes, spacing} from '../../theme';
import {SignInForm} from './SignInForm';
import {SignInHero} from './SignInHero';

/** Keeps the submit button above the keyboard while the password is typed. */
const KEYBOARD_MARGIN = sizes.control + 2 * spacing.xl;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const {language, setLanguage} = useLanguage();
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <View style={[styles.statusBarBackdrop, {height: insets.top}]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled">
        <SignInHero />
        <View style={styles.content}>
          <SignInForm />
          <View>
            <AppText variant="caption" color="textMuted" align="center">
              {t('audience')}
            </AppText>
            <View style={styles.links}>
              <TextLink
                role="link"
                label={t('privacyNotice')}
                onPress={openPrivacyNotice}
              />
              <TextLink
                label={t('otherLanguage')}
                onPress={() => setLanguage(language === 'es' ? 'en' : 'es')}
              />
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBarBackdrop: {backgroundColor: colors.header},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
}));
