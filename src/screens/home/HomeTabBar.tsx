import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {makeStyles, maxFontScale, radius, sizes, spacing} from '../../theme';
import type {HomeTabParamList} from '../../types/navigation';

type TabName = keyof HomeTabParamList;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

/** Below this width, the longest label does not fit a fifth of the bar. */
const MIN_EQUAL_TABS_WIDTH = 375;

const tabIcons: Record<TabName, LucideIcon> = {
  Appointments: CalendarCheck,
  Availability: CalendarClock,
  Cases: FolderOpen,
  Income: Wallet,
  Profile: CircleUserRound,
};

export function HomeTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: {key: string; name: string}): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({name, isSelected, onPress}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const color = isSelected ? 'primaryText' : 'textMuted';

  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        width / fontScale >= MIN_EQUAL_TABS_WIDTH && styles.equalWidth,
      ]}>
      <View style={styles.icon}>
        {isSelected && <View style={styles.indicator} />}
        <Icon icon={tabIcons[name]} color={color} size={sizes.iconLarge} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale.navigation}>
        {t(`tabs.${name}`)}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  equalWidth: {flexBasis: 0},
  icon: {width: 36, height: 30, alignItems: 'center', justifyContent: 'center'},
  // Wider than the icon's box, which leaves a narrow bar's spare width to the long labels.
  indicator: {
    position: 'absolute',
    width: 52,
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
  },
}));
