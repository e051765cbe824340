import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Question } from '../../domain/questions';
import type { Answer } from '../../domain/studySession';
import { spacing } from '../../theme';
import { ChoiceList } from './ChoiceList';
import { ChoicePrompt } from './ChoicePrompt';
import { QuestionFrame } from './QuestionFrame';
import { useIsShortScreen } from './useQuestionLayout';

export interface QuestionProps {
  question: Question;
  answer: Answer | null;
  /** `response` is null for "I don't know". */
  onAnswer: (response: string | null) => void;
}

/** Steps 1 and 2. */
export const ChoiceQuestion = memo(function ChoiceQuestion({ question, answer, onAnswer }: QuestionProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <QuestionFrame contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}>
      <ChoicePrompt question={question} answer={answer} />
      <ChoiceList question={question} answer={answer} isCompact={isShortScreen} onAnswer={onAnswer} />
    </QuestionFrame>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  compactContent: { gap: spacing.sm, paddingTop: 0 },
});
