import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BookmarksScreen } from '../../components/bookmarks/BookmarksScreen';
import { DialogueListScreen } from '../../components/dialogues/DialogueListScreen';
import { ReadingListScreen } from '../../components/reading/ReadingListScreen';
import { MyPageScreen } from '../../components/stats/MyPageScreen';
import { HomeScreen } from '../../components/words/HomeScreen';
import { Preloader } from './Preloader';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      layout={({ children, navigation }) => (
        <>
          {children}
          <Preloader preloadTab={navigation.preload} />
        </>
      )}
    >
      <Tabs.Screen name="Words" component={HomeScreen} />
      <Tabs.Screen name="Conversation" getComponent={() => DialogueListScreen} />
      <Tabs.Screen name="Reading" getComponent={() => ReadingListScreen} />
      <Tabs.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
      <Tabs.Screen name="MyPage" getComponent={() => MyPageScreen} />
    </Tabs.Navigator>
  );
}
