import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { BookmarksScreen } from '../../components/bookmarks/BookmarksScreen';
import { DialogueListScreen } from '../../components/dialogues/DialogueListScreen';
import { ReadingListScreen } from '../../components/reading/ReadingListScreen';
import { MyPageScreen } from '../../components/stats/MyPageScreen';
import { Icon, type IconComponent, Text, Touchable } from '../../components/ui';
import { HomeScreen } from '../../components/words/HomeScreen';
import { createStylesHook, spacing } from '../../theme';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

/** Below this width a fifth of the screen is too narrow for the longest label. */
const MIN_EQUAL_TABS_WIDTH = 380;

const iconsByTab: Record<keyof TabParams, IconComponent> = {
  Words: Layers,
  Conversation: MessagesSquare,
  Reading: BookOpen,
  Bookmarks: Bookmark,
  MyPage: ChartPie,
};

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Words" component={HomeScreen} />
      <Tabs.Screen name="Conversation" getComponent={() => DialogueListScreen} />
      <Tabs.Screen name="Reading" getComponent={() => ReadingListScreen} />
      <Tabs.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
      <Tabs.Screen name="MyPage" getComponent={() => MyPageScreen} />
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_EQUAL_TABS_WIDTH;
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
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
      })}
    </View>
  );
}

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
