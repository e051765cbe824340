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
import { selectSettings } from '../stores/learnerSelectors';
import type { RootState } from '../stores/store';
import { selectHasQuestions, selectIsDailyQuizDue, selectMissingIndustryIds } from '../stores/studySessionSelectors';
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

function isAnyRouteOpen(navigation: Navigation, routeNames: readonly string[]): boolean {
  return navigation.getRootState()?.routes.some((route) => routeNames.includes(route.name)) ?? false;
}

function buildInitialState(state: RootState, isReminderLaunch: boolean): InitialState {
  if (!selectHasIndustries(state)) return { routes: [{ name: 'FirstIndustryPicker' }] };
  const isQuizShown = (isReminderLaunch || selectIsDailyQuizDue(state)) && canOpenQuiz(state);
  return { routes: isQuizShown ? [{ name: 'Main' }, { name: 'DailyQuiz' }] : [{ name: 'Main' }] };
}

/** The quiz is always directly above Home, so that every way of leaving it leads there. */
function openQuizOrHome(navigation: Navigation, state: RootState): void {
  if (!selectHasIndustries(state) || isAnyRouteOpen(navigation, ['DailyQuiz'])) return;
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
      if (navigationRef.isReady()) openQuizOrHome(navigationRef, store.getState());
      else isReminderLaunch = true;
    });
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
      if (isAnyRouteOpen(navigationRef, ACTIVITY_ROUTE_NAMES)) return;
      lastCheckedDate = selectToday(state);
      if (selectIsDailyQuizDue(state) && canOpenQuiz(state)) openQuizOrHome(navigationRef, state);
    });
  }, [navigationRef, store]);

  return { navigationRef, initialState };
}
