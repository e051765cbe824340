import {
  type InitialState,
  type NavigationContainerRef,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';
import { useAppStore } from '../hooks/useStore';
import { selectIsForeground, selectToday } from '../stores/deviceSlice';
import { readClock } from '../stores/deviceThunks';
import { selectSettings } from '../stores/learnerSelectors';
import type { RootState } from '../stores/store';
import { selectHasQuestions, selectIsDailyQuizDue, selectMissingIndustryIds } from '../stores/studySessionSelectors';
import { selectHasFinishedSession } from '../stores/studySessionSlice';
import type { StackParams } from './navigation/routes';

type Navigation = NavigationContainerRef<StackParams>;

/** A return to the foreground does not interrupt these screens. */
const ACTIVITY_ROUTE_NAMES: (keyof StackParams)[] = ['StudySession', 'DailyQuiz', 'Dialogue', 'Reader'];

export function selectHasIndustries(state: RootState): boolean {
  return selectSettings(state).selectedIndustryIds.length > 0;
}

/** True while content is missing too: the quiz screen waits for it, and closes if it brings no questions. */
function canOpenQuiz(state: RootState): boolean {
  const isContentMissing = state.catalogue.industries.length === 0 || selectMissingIndustryIds(state).length > 0;
  return isContentMissing || selectHasQuestions(state, { kind: 'dailyQuiz' });
}

/** A session or quiz that shows its summary is not in progress. */
function isInProgress(navigation: Navigation, state: RootState, routeNames: readonly string[]): boolean {
  if (selectHasFinishedSession(state)) return false;
  return navigation.getRootState()?.routes.some((route) => routeNames.includes(route.name)) ?? false;
}

function buildInitialState(state: RootState, isReminderLaunch: boolean): InitialState {
  if (!selectHasIndustries(state)) return { routes: [{ name: 'FirstIndustryPicker' }] };
  const isQuizShown = (isReminderLaunch || selectIsDailyQuizDue(state)) && canOpenQuiz(state);
  return { routes: isQuizShown ? [{ name: 'Main' }, { name: 'DailyQuiz' }] : [{ name: 'Main' }] };
}

/** The quiz is always directly above Home, so that every way of leaving it leads there. */
function openQuizOrHome(navigation: Navigation, state: RootState): void {
  if (!selectHasIndustries(state) || isInProgress(navigation, state, ['DailyQuiz'])) return;
  navigation.dispatch(StackActions.popTo('Main', { screen: 'Words' }));
  if (canOpenQuiz(state)) navigation.navigate('DailyQuiz');
}

/**
 * Opens the Daily Quiz at launch, on a reminder tap, and on return to the foreground on a new day.
 * `initialState` is null during the first render, until it is known whether a reminder launched the app.
 */
export function useDailyQuizLauncher() {
  const { reminders } = useServices();
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [initialState, setInitialState] = useState<InitialState | null>(null);

  useLayoutEffect(() => {
    let isReminderLaunch = false;
    const unsubscribe = reminders.onOpen(() => {
      // The tap can arrive before the foreground event, while the store still has the time of the last tick.
      store.dispatch(readClock());
      if (navigationRef.isReady()) openQuizOrHome(navigationRef, store.getState());
      else isReminderLaunch = true;
    });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Only subscribing reveals the launching tap.
    setInitialState(buildInitialState(store.getState(), isReminderLaunch));
    return unsubscribe;
  }, [navigationRef, reminders, store]);

  useEffect(() => {
    let lastCheckedDate = selectToday(store.getState());
    let wasForeground = selectIsForeground(store.getState());
    return store.subscribe(() => {
      const state = store.getState();
      const hasReturned = selectIsForeground(state) && !wasForeground;
      wasForeground = selectIsForeground(state);
      if (!hasReturned || selectToday(state) === lastCheckedDate) return;
      if (isInProgress(navigationRef, state, ACTIVITY_ROUTE_NAMES)) return;
      lastCheckedDate = selectToday(state);
      if (selectIsDailyQuizDue(state) && canOpenQuiz(state)) openQuizOrHome(navigationRef, state);
    });
  }, [navigationRef, store]);

  return { navigationRef, initialState };
}
