import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GlassView } from '@/components/GlassView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSafeBottomInset } from '@/hooks/useBottomInset';
import { applyOpacity, createStyleHook, radii, sizes, spacing, useColors } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import type { TabParamList } from './types';

const TAB_ICONS = {
  Map: 'earth',
  Feed: 'newspaper',
  Tension: 'speedometer',
  Broadcast: 'tv',
  Saved: 'bookmark',
} as const;

// Five labels have to fit on a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.2;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'link' : 'textTertiary';

  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={color}
      />
      <Text
        variant="badge"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useSafeBottomInset();
  const { background } = useColors();

  function selectTab(route: Route<string>): void {
    triggerHaptic();
    Keyboard.dismiss();
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.75]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <GlassView role="tablist" aria-label={t('common.tabBar')} style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </GlassView>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Hides the strip of content that would show below the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  label: { minWidth: sizes.touchTarget },
  selectedTab: { backgroundColor: colors.linkTint },
}));
