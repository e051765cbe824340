import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SessionSource } from '../../domain/studySetup';

export type TabParams = {
  Words: undefined;
  Conversation: undefined;
  Reading: undefined;
  Bookmarks: undefined;
  MyPage: undefined;
};

/** Screens that can show paid content, which the Paywall continues to after a purchase. */
type PaidContentParams = {
  /** Without `industryId` it searches all of the learner's industries. `wordId` opens that word's sheet. */
  WordList: { industryId?: string; unitId?: string; wordId?: string };
  /** `unitId` narrows the range to that unit. */
  StudySetup: { industryId: string; unitId?: string };
  /** `highlightText` is a bookmarked text to scroll to. */
  Dialogue: { industryId: string; dialogueId: string; highlightText?: string };
};

export type PaywallDestination = {
  [Name in keyof PaidContentParams]: { name: Name; params: PaidContentParams[Name] };
}[keyof PaidContentParams];

export type StackParams = PaidContentParams & {
  Welcome: undefined;
  PasswordReset: { email: string };
  FirstIndustryPicker: undefined;
  Main: NavigatorScreenParams<TabParams> | undefined;
  IndustryPicker: undefined;
  StudySession: { source: SessionSource };
  DailyQuiz: undefined;
  /** `highlightText` is a bookmarked text to scroll to. */
  Reader: { industryId: string; articleId: string; highlightText?: string };
  /** Without `destination`, a purchase returns to the previous screen. */
  Paywall: { destination?: PaywallDestination };
  Settings: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation types `useNavigation()` through this declaration merging.

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
