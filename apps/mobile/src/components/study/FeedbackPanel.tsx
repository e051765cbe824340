import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getStep } from '../../domain/phases';
import type { Question } from '../../domain/questions';
import { compareSpelling } from '../../domain/spelling';
import type { Answer } from '../../domain/studySession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { BottomPanel, Button, Entrance, Icon, Text } from '../ui';
import { WordBookmarkButton } from '../words/BookmarkButton';
import { WordExample } from '../words/WordExample';
import { getFeedbackTitle } from './feedbackTitle';
import { SpellingText } from './SpellingText';
import { useAutoplay } from './useAutoplay';
import { getFeedbackClip } from './wordClips';

interface FeedbackPanelProps {
  question: Question;
  answer: Answer;
  isLast: boolean;
  onNext: () => void;
}

/** It always names the correct answer, because it can cover the choices. */
export function FeedbackPanel({ question, answer, isLast, onNext }: FeedbackPanelProps) {
  const { t } = useTranslation('study');
  const { word, step } = question;
  const title = getFeedbackTitle(t, question, answer);
  const meaning = word.meaningsJa.join('、');
  const color = answer.isCorrect ? 'success' : 'error';
  const isMilestone = getStep(answer.progress) === 3 && answer.progress.phase !== question.progress.phase;
  const verdictIcon = answer.isCorrect ? CircleCheck : CircleX;
  useAutoplay(getFeedbackClip(word));
  useAnnouncement(t('feedback.announcement', { title, headword: word.headword, meaning }));

  return (
    <Entrance effect="slideUp" style={styles.container}>
      <BottomPanel style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Entrance effect="pop" durationMs={durations.emphasis}>
              <Icon icon={isMilestone ? Award : verdictIcon} size={isMilestone ? 32 : 26} color={color} />
            </Entrance>
            <Text
              variant="subheading"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <WordBookmarkButton word={word} />
          </View>
          {step === 3 ? (
            <SpellingText
              variant="serifTitle"
              segments={compareSpelling(answer.response ?? word.headword, word.headword).expectedSegments}
            />
          ) : (
            <View style={styles.answer}>
              <Text variant="serifSubheading" accessibilityLanguage="en" style={styles.answerText}>
                {word.headword}
              </Text>
              <Text variant="bodyStrong" accessibilityLanguage="ja" style={styles.answerText}>
                {meaning}
              </Text>
            </View>
          )}
          <WordExample word={word} />
        </ScrollView>
        <Button label={t(isLast ? 'session.showResults' : 'session.next')} onPress={onNext} />
      </BottomPanel>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '64%' },
  panel: { flexShrink: 1, paddingTop: spacing.md },
  content: { gap: spacing.xs, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  answerText: { flexShrink: 1 },
});
