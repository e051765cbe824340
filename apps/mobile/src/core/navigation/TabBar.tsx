import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon, type IconComponent, Text, Touchable } from '../../components/ui';
import { createStylesHook, spacing } from '../../theme';
import type { TabParams } from './routes';

/** Below this width a fifth of the screen is too narrow for the longest label. */
const MIN_EQUAL_TABS_WIDTH = 380;

const iconsByTab: Record<keyof TabParams, IconComponent> = {
  Words: Layers,
  Conversation: MessagesSquare,
  Reading: BookOpen,
  Bookmarks: Bookmark,
  MyPage: ChartPie,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParams}
          routeKey={route.key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  routeKey: string;
  isSelected: boolean;
}

const Tab = memo(function Tab({ name, routeKey, isSelected, navigation }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_EQUAL_TABS_WIDTH;
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tabs.${name}`)}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
        navigation.navigate(name);
      }}
      style={[styles.tab, !isNarrow && styles.equalTab]}
    >
      <Icon icon={iconsByTab[name]} size={22} color={color} strokeWidth={isSelected ? 2.4 : 1.8} />
      <Text variant="footnoteStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: spacing.xs / 2,
    paddingVertical: spacing.sm,
  },
  equalTab: { flexBasis: 0 },
}));
