import { Activity, memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { advanceSession, isRequeuePending, type StudySession } from '../../domain/studySession';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { createQuestionBuilder } from '../../stores/questionBuilder';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing, textVariants } from '../../theme';
import { useBottomPadding } from '../ui';
import { StorageFailureNotice } from '../words/DeviceNotices';
import { ChoiceQuestion, type QuestionProps } from './ChoiceQuestion';
import { FeedbackPanel } from './FeedbackPanel';
import { SpellingQuestion } from './SpellingQuestion';

interface SessionQuestionProps {
  session: StudySession;
  onAnswer: QuestionProps['onAnswer'];
  /** Leaves the question, answered or postponed. */
  onNext: () => void;
}

/** The current question and, below it, the feedback on its answer. */
export const SessionQuestion = memo(function SessionQuestion({ session, onAnswer, onNext }: SessionQuestionProps) {
  const store = useAppStore();
  const hasStorageFailure = useAppSelector((state) => state.device.hasStorageFailure);
  const { question, answer, questionNumber, queue } = session;
  const nextQuestion = useMemo(
    () => session.answer && advanceSession(session, createQuestionBuilder(store.getState())).question,
    [session, store],
  );
  if (!question) return null;
  return (
    <>
      {hasStorageFailure && (
        <View style={styles.notice}>
          <StorageFailureNotice />
        </View>
      )}
      <View style={styles.questionArea}>
        <Activity key={questionNumber} mode="visible">
          {question.step === 3 ? (
            <SpellingQuestion question={question} answer={answer} onAnswer={onAnswer} onPostpone={onNext} />
          ) : (
            <ChoiceQuestion question={question} answer={answer} onAnswer={onAnswer} />
          )}
        </Activity>
        {/* Rendered hidden and without effects, so Next only reveals it. Step 3's field would take the focus. */}
        {nextQuestion && nextQuestion.step !== 3 && (
          <Activity key={questionNumber + 1} mode="hidden">
            <ChoiceQuestion question={nextQuestion} answer={null} onAnswer={onAnswer} />
          </Activity>
        )}
      </View>
      {answer ? (
        <FeedbackPanel
          question={question}
          answer={answer}
          isLast={queue.length === 0 && !isRequeuePending(session)}
          onNext={onNext}
        />
      ) : (
        <NextButtonSpacer />
      )}
    </>
  );
});

/** Keeps answer controls out of the area that the Next button has just left. */
function NextButtonSpacer() {
  const { fontScale } = useWindowDimensions();
  const bottomPadding = useBottomPadding();
  const isKeyboardVisible = useIsKeyboardVisible();
  const buttonHeight = Math.max(
    sizes.control,
    textVariants.subheading.lineHeight * Math.min(fontScale, MAX_CONTROL_FONT_SCALE) + 2 * spacing.sm,
  );
  return isKeyboardVisible ? null : <View style={{ height: buttonHeight + sizes.buttonShadow + bottomPadding }} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  questionArea: { flex: 1, overflow: 'hidden' },
});
