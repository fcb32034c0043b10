import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Header} from './Header';
import {HeaderText} from './HeaderText';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title: string;
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
  /** A summary below the title. The header has its rounded corner only with one. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  actions,
  children,
}: StackHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Header style={children ? styles.withSummary : styles.titleOnly}>
      <View style={styles.titleRow}>
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          variant="header"
          onPress={() => navigation.goBack()}
        />
        <HeaderText
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </HeaderText>
        {actions}
      </View>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  withSummary: {gap: spacing.sm},
  titleOnly: {paddingBottom: spacing.sm, borderBottomRightRadius: 0},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  title: {flex: 1},
});
