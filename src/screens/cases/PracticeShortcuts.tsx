import {useNavigation} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {spacing} from '../../theme';

export function PracticeShortcuts(): ReactNode {
  const {t} = useTranslation(['agenda', 'clients']);
  const navigation = useNavigation();
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.button,
  } as const;

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon={Gavel}
        label={t('title')}
        onPress={() => navigation.navigate('Agenda')}
      />
      <Button
        {...buttonProps}
        icon={Users}
        label={t('clients:list.title')}
        onPress={() => navigation.navigate('ClientList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  button: {flexGrow: 1},
});
