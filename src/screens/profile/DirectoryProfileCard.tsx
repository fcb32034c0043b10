import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {SectionHeader} from '../../components/SectionHeader';
import {Tag} from '../../components/Tag';
import {useLawyer} from '../../context/AuthContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {spacing} from '../../theme';
import {capitalize} from '../../utils/text';

export function DirectoryProfileCard(): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {practiceAreas, bio, languages, officeAddress, videoUrl} = useLawyer();
  const languageList = languages
    .map(language => t(`spokenLanguages.${language}`))
    .join(', ');

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t('directory.title')}
        action={{
          label: t('common:actions.edit'),
          'aria-label': t('directory.edit'),
          disabled: !isOnline,
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
      {practiceAreas.length > 0 && (
        <View style={styles.tags}>
          {practiceAreas.map(area => (
            <Tag key={area} label={t(`practiceAreas.${area}`)} />
          ))}
        </View>
      )}
      {bio !== '' && (
        <AppText color="textMuted" numberOfLines={5}>
          {bio}
        </AppText>
      )}
      {(bio === '' || practiceAreas.length === 0) && (
        <Banner
          tone="primary"
          icon={Lightbulb}
          message={t('directory.incomplete')}
        />
      )}
      {languageList !== '' && (
        <IconLabel icon={Languages} label={capitalize(languageList)} />
      )}
      {officeAddress !== null && (
        <IconLabel icon={Building} label={officeAddress} />
      )}
      {videoUrl !== null && <IconLabel icon={Video} label={videoUrl} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
