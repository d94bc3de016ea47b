import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'sunny', unselected: 'sunny-outline' },
  Compass: { selected: 'compass', unselected: 'compass-outline' },
  Battery: { selected: 'battery-charging', unselected: 'battery-charging-outline' },
  Trips: { selected: 'trail-sign', unselected: 'trail-sign-outline' },
  Gear: { selected: 'cube', unselected: 'cube-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom || spacing.sm }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={23}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <AppText
              variant="small"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.25}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  indicator: {
    width: 50,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accent },
}));
