import {useNavigation} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../components/ButtonRow';
import {spacing} from '../../theme';

export function PracticeShortcuts(): ReactNode {
  const {t} = useTranslation(['agenda', 'clients']);
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <ButtonRow
        buttons={[
          {
            icon: Gavel,
            label: t('title'),
            onPress: () => navigation.navigate('Agenda'),
          },
          {
            icon: Users,
            label: t('clients:list.title'),
            onPress: () => navigation.navigate('ClientList'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginBottom: spacing.md},
});
