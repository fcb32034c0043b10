import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '../../components/AppPressable';
import {AppSwitch} from '../../components/AppSwitch';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {sizes, spacing} from '../../theme';

interface WeekdayRowProps {
  name: string;
  /** Shown while the row is collapsed. */
  summary: string;
  isEnabled: boolean;
  isExpanded: boolean;
  onEnabledChange: (isEnabled: boolean) => void;
  onPress: () => void;
  /** Shown while the row is expanded. */
  children: ReactNode;
}

export function WeekdayRow({
  name,
  summary,
  isEnabled,
  isExpanded,
  onEnabledChange,
  onPress,
  children,
}: WeekdayRowProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <AppPressable
          aria-expanded={isExpanded}
          onPress={onPress}
          style={styles.texts}>
          <View style={styles.row}>
            <AppText variant="strong">{name}</AppText>
            {isEnabled && (
              <Icon
                icon={isExpanded ? ChevronUp : ChevronDown}
                size={sizes.iconMedium}
              />
            )}
          </View>
          {!isExpanded && (
            <AppText variant="caption" color="textMuted">
              {summary}
            </AppText>
          )}
        </AppPressable>
        <AppSwitch
          label={name}
          value={isEnabled}
          onValueChange={onEnabledChange}
        />
      </View>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
});
