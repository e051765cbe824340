import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isResponseCorrect } from '../../domain/questions';
import { useIsEntering } from '../../hooks/useIsEntering';
import { spacing } from '../../theme';
import { TextButton } from '../ui';
import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';
import type { QuestionProps } from './ChoiceQuestion';

type ChoiceListProps = QuestionProps & { isCompact: boolean };

export function ChoiceList(props: ChoiceListProps) {
  const { answer, isCompact, onAnswer } = props;
  const { t } = useTranslation('study');
  const isDisabled = useIsEntering() || answer !== null;
  return (
    <View>
      <ChoiceGroup {...props} isDisabled={isDisabled} />
      <TextButton
        label={t('session.dontKnow')}
        color="textMuted"
        disabled={isDisabled}
        onPress={() => onAnswer(null)}
        style={!isCompact && styles.dontKnow}
      />
    </View>
  );
}

/** It marks a tapped choice at once. The others dim when `answer` arrives, which is in a later frame. */
function ChoiceGroup({ question, answer, isCompact, isDisabled, onAnswer }: ChoiceListProps & { isDisabled: boolean }) {
  const { t } = useTranslation('study');
  const [tappedChoice, setTappedChoice] = useState<string | null>(null);
  const response = answer ? answer.response : tappedChoice;

  const selectChoice = useCallback(
    (choice: string): void => {
      setTappedChoice((firstChoice) => firstChoice ?? choice);
      onAnswer(choice);
    },
    [onAnswer],
  );

  function getChoiceStatus(choice: string): ChoiceStatus {
    if (!answer && response === null) return 'unanswered';
    if (isResponseCorrect(question, choice)) return 'correct';
    if (choice === response) return 'wrong';
    return answer ? 'unselected' : 'unanswered';
  }

  return (
    <View role="group" aria-label={t('session.instructions.read')} style={styles.choices}>
      {question.choices.map((choice, index) => (
        <ChoiceButton
          key={choice}
          choice={choice}
          number={index + 1}
          status={getChoiceStatus(choice)}
          isCompact={isCompact}
          isDisabled={isDisabled}
          onSelect={selectChoice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm }, dontKnow: { marginTop: spacing.sm } });
