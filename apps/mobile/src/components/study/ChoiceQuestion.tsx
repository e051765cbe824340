import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isResponseCorrect, type Question } from '../../domain/questions';
import type { Answer } from '../../domain/studySession';
import { useIsEntering } from '../../hooks/useIsEntering';
import { spacing } from '../../theme';
import { ScreenScrollView, TextButton } from '../ui';
import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';
import { ChoicePrompt } from './ChoicePrompt';
import { useIsShortScreen } from './useQuestionLayout';

export interface QuestionProps {
  question: Question;
  answer: Answer | null;
  /** `response` is null for "I don't know". */
  onAnswer: (response: string | null) => void;
}

/** Steps 1 and 2. */
export function ChoiceQuestion({ question, answer, onAnswer }: QuestionProps) {
  const { t } = useTranslation('study');
  const isShortScreen = useIsShortScreen();
  const isDisabled = useIsEntering() || answer !== null;

  function getChoiceStatus(choice: string): ChoiceStatus {
    if (!answer) return 'unanswered';
    if (isResponseCorrect(question, choice)) return 'correct';
    return choice === answer.response ? 'wrong' : 'unselected';
  }

  return (
    <ScreenScrollView tabIndex={0} contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}>
      <ChoicePrompt question={question} answer={answer} />
      <View>
        <View role="group" aria-label={t('session.instructions.read')} style={styles.choices}>
          {question.choices.map((choice, index) => (
            <ChoiceButton
              key={choice}
              choice={choice}
              number={index + 1}
              status={getChoiceStatus(choice)}
              isCompact={isShortScreen}
              isDisabled={isDisabled}
              onPress={() => onAnswer(choice)}
            />
          ))}
        </View>
        <TextButton
          label={t('session.dontKnow')}
          color="textMuted"
          disabled={isDisabled}
          onPress={() => onAnswer(null)}
          style={!isShortScreen && styles.dontKnow}
        />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  compactContent: { gap: spacing.sm, paddingTop: 0 },
  choices: { gap: spacing.sm },
  dontKnow: { marginTop: spacing.sm },
});
