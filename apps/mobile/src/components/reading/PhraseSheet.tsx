import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextSelection } from '../../domain/paragraphs';
import { joinTokens } from '../../domain/tokenizer';
import { createStylesHook, fontFamilies, radii, spacing } from '../../theme';
import { Button, IconButton, Sheet, Text } from '../ui';

/** How many tokens the preview shows on each side of the phrase. */
const CONTEXT_TOKEN_COUNT = 3;

interface PhraseSheetProps {
  initialPhrase: TextSelection;
  onSave: (phrase: TextSelection) => void;
  onClose: () => void;
}

/** Moves the first and the last word of a phrase within its paragraph. */
export function PhraseSheet({ initialPhrase, onSave, onClose }: PhraseSheetProps) {
  const { t } = useTranslation(['reading', 'common']);
  const styles = useStyles();
  const [phrase, setPhrase] = useState(initialPhrase);
  const { tokens, firstIndex, lastIndex } = phrase;
  const boundaries = [
    { name: 'firstIndex', minIndex: 0, maxIndex: lastIndex },
    { name: 'lastIndex', minIndex: firstIndex, maxIndex: tokens.length - 1 },
  ] as const;

  // The steppers are in the footer, so they stay under the finger when the preview changes height.
  const footer = (
    <>
      {boundaries.map(({ name, minIndex, maxIndex }) => (
        <View key={name} style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label={t(`phrase.${name}.earlier`)}
            disabled={phrase[name] === minIndex}
            onPress={() => setPhrase({ ...phrase, [name]: phrase[name] - 1 })}
          />
          <View accessible aria-live="polite" style={styles.boundary}>
            <Text variant="footnoteStrong" color="textMuted">
              {t(`phrase.${name}.label`)}
            </Text>
            <Text variant="serifSubheading" numberOfLines={1}>
              {tokens[phrase[name]]?.word}
            </Text>
          </View>
          <IconButton
            icon={ChevronRight}
            label={t(`phrase.${name}.later`)}
            disabled={phrase[name] === maxIndex}
            onPress={() => setPhrase({ ...phrase, [name]: phrase[name] + 1 })}
          />
        </View>
      ))}
      <Button label={t('common:actions.save')} onPress={() => onSave(phrase)} style={styles.save} />
    </>
  );

  return (
    <Sheet label={t('phrase.title')} onClose={onClose} footer={footer}>
      <Text role="heading" variant="heading">
        {t('phrase.title')}
      </Text>
      <View tabIndex={0} style={styles.preview}>
        <Text variant="serifBody" color="textMuted" accessibilityLanguage="en">
          {joinTokens(tokens.slice(Math.max(0, firstIndex - CONTEXT_TOKEN_COUNT), firstIndex))}
          <Text variant="serifBody" style={styles.phrase}>
            {joinTokens(tokens.slice(firstIndex, lastIndex + 1))}
          </Text>
          {joinTokens(tokens.slice(lastIndex + 1, lastIndex + 1 + CONTEXT_TOKEN_COUNT))}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: spacing.lg, borderRadius: radii.control, backgroundColor: colors.brandTint },
  phrase: { fontFamily: fontFamilies.serifBold },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  boundary: { flex: 1, alignItems: 'center' },
  save: { marginTop: spacing.sm },
}));
