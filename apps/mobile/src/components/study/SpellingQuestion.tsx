import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ScrollView, type TextInputProps, View } from 'react-native';

import { compareSpelling, normalizeSpelling } from '../../domain/spelling';
import { useIsEntering } from '../../hooks/useIsEntering';
import { createStylesHook, fontFamilies, radii, sizes, spacing, textVariants } from '../../theme';
import { Button, TextButton, TextField } from '../ui';
import type { QuestionProps } from './ChoiceQuestion';
import { QuestionFrame } from './QuestionFrame';
import { SpellingPrompt } from './SpellingPrompt';
import { SpellingText } from './SpellingText';

const MAX_RESPONSE_LENGTH = 120;

/** An ASCII keyboard without suggestions. Android hides them only for `visible-password`. */
const keyboardProps = {
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
  returnKeyType: 'done',
  submitBehavior: 'submit',
} satisfies TextInputProps;

/** Step 3. */
export function SpellingQuestion({
  question: { word },
  answer,
  onAnswer,
  onPostpone,
}: QuestionProps & { onPostpone: () => void }) {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const isEntering = useIsEntering();
  const [response, setResponse] = useState('');
  const isBlank = normalizeSpelling(response) === '';

  function submitResponse(): void {
    if (!isBlank) onAnswer(response);
  }

  // The keyboard shrinks the scroll view, and the field and its button are at the end of the content.
  function revealField(): void {
    if (!answer) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <QuestionFrame ref={scrollViewRef} onLayout={revealField} contentContainerStyle={styles.content}>
      <SpellingPrompt word={word} />
      {answer?.response && (
        <View style={[styles.result, answer.isCorrect ? styles.correct : styles.wrong]}>
          <SpellingText
            variant="serifSubheading"
            color={answer.isCorrect ? 'success' : 'error'}
            segments={compareSpelling(answer.response, word.headword).typedSegments}
          />
        </View>
      )}
      {!answer && (
        <>
          <TextField
            autoFocus
            label={t('session.spellingField')}
            value={response}
            maxLength={MAX_RESPONSE_LENGTH}
            onChangeText={setResponse}
            onSubmitEditing={submitResponse}
            style={response !== '' && styles.input}
            {...keyboardProps}
          />
          <View style={styles.actions}>
            <TextButton label={t('session.later')} color="textMuted" disabled={isEntering} onPress={onPostpone} />
            <TextButton
              label={t('session.dontKnow')}
              color="textMuted"
              disabled={isEntering}
              onPress={() => onAnswer(null)}
            />
            <Button
              isCompact
              label={t('session.check')}
              isDisabled={isBlank}
              onPress={submitResponse}
              style={styles.checkButton}
            />
          </View>
        </>
      )}
    </QuestionFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingBottom: spacing.xs },
  input: { fontFamily: fontFamilies.serifSemiBold, fontSize: textVariants.serifSubheading.fontSize },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  checkButton: { flexGrow: 1 },
  result: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorTint },
}));
