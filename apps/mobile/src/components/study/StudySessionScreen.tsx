import Layers from 'lucide-react-native/icons/layers';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../core/navigation/routes';
import type { StudySession } from '../../domain/studySession';
import type { SessionSource } from '../../domain/studySetup';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasQuestions } from '../../stores/studySessionSelectors';
import { Button, EmptyState, Screen, StackHeader } from '../ui';
import { SessionProgress } from './SessionProgress';
import { SessionQuestion } from './SessionQuestion';
import { SessionSummary } from './SessionSummary';
import { useStudySession } from './useStudySession';

export function StudySessionScreen({ navigation, route }: StackScreenProps<'StudySession'>) {
  const [sessionNumber, setSessionNumber] = useState(1);
  return (
    <Screen>
      <Session
        key={sessionNumber}
        source={route.params.source}
        onContinue={() => setSessionNumber(sessionNumber + 1)}
        onHomePress={() => navigation.popTo('Main', { screen: 'Words' })}
      />
    </Screen>
  );
}

interface SessionProps {
  source: SessionSource;
  onContinue: () => void;
  onHomePress: () => void;
}

function Session({ source, onContinue, onHomePress }: SessionProps) {
  const { t } = useTranslation('study');
  const { session, isFinished, getDurationSec, answerQuestion, leaveQuestion } = useStudySession(source);
  const canContinue = useAppSelector((state) => isFinished && selectHasQuestions(state, source));
  if (!session) return null;

  if (session.wordCount === 0) {
    return (
      <EmptyState
        icon={Layers}
        title={t('session.empty')}
        action={{ label: t('summary.home'), onPress: onHomePress }}
      />
    );
  }
  if (isFinished) {
    return (
      <SessionSummary title={t('summary.title')} session={session} getDurationSec={getDurationSec}>
        <Button label={t('summary.home')} onPress={onHomePress} />
        {canContinue && <Button label={t('summary.continue')} variant="secondary" onPress={onContinue} />}
      </SessionSummary>
    );
  }
  return (
    <>
      <SessionHeader session={session} />
      <SessionQuestion session={session} onAnswer={answerQuestion} onNext={leaveQuestion} />
    </>
  );
}

/** It follows the session in the background, so that Next renders only the question. */
function SessionHeader({ session }: { session: StudySession }) {
  return <ProgressHeader session={useDeferredValue(session)} />;
}

const ProgressHeader = memo(function ProgressHeader({ session }: { session: StudySession }) {
  return (
    <StackHeader leadingAction="close">
      <SessionProgress session={session} />
    </StackHeader>
  );
});
