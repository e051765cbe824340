import { DialogueScreen } from '../../components/dialogues/DialogueScreen';
import { FirstIndustryPickerScreen, IndustryPickerScreen } from '../../components/industries/IndustryPickerScreen';
import { PaywallScreen } from '../../components/paywall/PaywallScreen';
import { ReaderScreen } from '../../components/reading/ReaderScreen';
import { LicensesScreen } from '../../components/settings/LicensesScreen';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { DailyQuizScreen } from '../../components/study/DailyQuizScreen';
import { StudySessionScreen } from '../../components/study/StudySessionScreen';
import { StudySetupScreen } from '../../components/study/StudySetupScreen';
import { WordListScreen } from '../../components/words/WordListScreen';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasIndustries, useDailyQuizLauncher } from '../useDailyQuizLauncher';
import { MainTabs } from './MainTabs';
import { Stack, ThemedNavigationContainer } from './ThemedStack';

/** With `getComponent`, a screen's modules are evaluated when it first opens instead of at launch. */
export function RootNavigator() {
  const hasIndustries = useAppSelector(selectHasIndustries);
  const { navigationRef, initialState } = useDailyQuizLauncher();
  if (!initialState) return null;
  return (
    <ThemedNavigationContainer ref={navigationRef} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasIndustries ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="IndustryPicker" getComponent={() => IndustryPickerScreen} />
            <Stack.Screen name="WordList" getComponent={() => WordListScreen} />
            <Stack.Screen name="StudySetup" getComponent={() => StudySetupScreen} />
            <Stack.Screen name="Dialogue" getComponent={() => DialogueScreen} />
            <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
            {/* These are pushed, not presented: iOS cannot present a screen while a sheet is closing. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="StudySession" getComponent={() => StudySessionScreen} />
              <Stack.Screen name="DailyQuiz" getComponent={() => DailyQuizScreen} />
              <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="FirstIndustryPicker" getComponent={() => FirstIndustryPickerScreen} />
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
