import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../core/navigation/routes';
import type { QuestionSource } from '../../domain/studySession';
import { useAppDispatch } from '../../hooks/useStore';
import { completeDailyQuiz } from '../../stores/studySessionThunks';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Button, RetryState, Screen, ScreenScrollView, Skeleton, Text, TextButton } from '../ui';
import { SessionProgress } from './SessionProgress';
import { SessionQuestion } from './SessionQuestion';
import { SessionSummary } from './SessionSummary';
import { useQuizContent } from './useQuizContent';
import { useStudySession } from './useStudySession';

const QUIZ_SOURCE: QuestionSource = { kind: 'dailyQuiz' };
const PROMPT_SKELETON_HEIGHT = 160;
const CHOICE_NUMBERS = [1, 2, 3, 4];

export function DailyQuizScreen({ navigation }: StackScreenProps<'DailyQuiz'>) {
  const { t } = useTranslation('study');
  const dispatch = useAppDispatch();
  const { status, retryDownload } = useQuizContent();
  // A download that starts later, such as a retry on reconnect, must not interrupt the quiz.
  const [hasStarted, setHasStarted] = useState(false);
  if (status === 'ready' && !hasStarted) setHasStarted(true);

  // The date is recorded once, so that closing the summary the next day leaves that day's quiz due.
  const hasCompleted = useRef(false);
  const completeOnce = useCallback(() => {
    if (!hasCompleted.current) dispatch(completeDailyQuiz());
    hasCompleted.current = true;
  }, [dispatch]);

  // Skip and Android back remove the screen.
  useEffect(() => navigation.addListener('beforeRemove', completeOnce), [completeOnce, navigation]);

  if (hasStarted) {
    return (
      <Screen>
        <Quiz onFinish={completeOnce} onClose={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <QuizHeader onSkip={navigation.goBack} />
      <ScreenScrollView hasBottomInset>
        {status === 'failed' ? (
          <RetryState title={t('quiz.loadFailed')} onRetry={retryDownload} />
        ) : (
          <>
            <Skeleton height={PROMPT_SKELETON_HEIGHT} />
            {CHOICE_NUMBERS.map((number) => (
              <Skeleton key={number} height={sizes.control + sizes.buttonShadow} radius={radii.control} />
            ))}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function Quiz({ onFinish, onClose }: { onFinish: () => void; onClose: () => void }) {
  const { t } = useTranslation('study');
  const { session, isFinished, getDurationSec, answerQuestion, leaveQuestion } = useStudySession(QUIZ_SOURCE);
  const isEmpty = session?.wordCount === 0;

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  useEffect(() => {
    if (isFinished) onFinish();
  }, [isFinished, onFinish]);

  if (!session || isEmpty) return null;
  if (isFinished) {
    return (
      <SessionSummary title={t('quiz.summaryTitle')} session={session} getDurationSec={getDurationSec}>
        <Button label={t('quiz.finish')} onPress={onClose} />
      </SessionSummary>
    );
  }
  return (
    <>
      <QuizHeader onSkip={onClose}>
        <SessionProgress session={session} />
      </QuizHeader>
      <SessionQuestion session={session} onAnswer={answerQuestion} onNext={leaveQuestion} />
    </>
  );
}

function QuizHeader({ onSkip, children }: { onSkip: () => void; children?: ReactNode }) {
  const { t } = useTranslation('study');
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('quiz.title')}
        </Text>
        {children}
      </View>
      <TextButton label={t('quiz.skip')} onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
