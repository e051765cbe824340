import { useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isRequeuePending, type StudySession } from '../../domain/studySession';
import { ENTRY_DURATION_MS } from '../../hooks/useIsEntering';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useAppSelector } from '../../hooks/useStore';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing, textVariants } from '../../theme';
import { Entrance, useBottomPadding } from '../ui';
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
export function SessionQuestion({ session, onAnswer, onNext }: SessionQuestionProps) {
  const hasStorageFailure = useAppSelector((state) => state.device.hasStorageFailure);
  const { question, answer, questionNumber, queue } = session;
  // The choice is marked in the first frame, and the panel slides in after it.
  const paintedAnswer = useDeferredValue(answer);
  if (!question) return null;
  return (
    <>
      {hasStorageFailure && (
        <View style={styles.notice}>
          <StorageFailureNotice />
        </View>
      )}
      <View style={styles.questionArea}>
        <Entrance key={questionNumber} effect="advance" durationMs={ENTRY_DURATION_MS} style={styles.question}>
          {question.step === 3 ? (
            <SpellingQuestion question={question} answer={answer} onAnswer={onAnswer} onPostpone={onNext} />
          ) : (
            <ChoiceQuestion question={question} answer={answer} onAnswer={onAnswer} />
          )}
        </Entrance>
      </View>
      {answer && answer === paintedAnswer ? (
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
}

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
  question: { flex: 1 },
});
