import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Token } from '../../domain/tokenizer';
import { spacing } from '../../theme';
import { Chip, Sheet, Text } from '../ui';

interface WordPickerSheetProps {
  tokens: readonly Token[];
  onPick: (index: number) => void;
  onClose: () => void;
}

/** A paragraph's words as buttons, for a screen reader, which cannot reach single words in the text. */
export function WordPickerSheet({ tokens, onPick, onClose }: WordPickerSheetProps) {
  const { t } = useTranslation('reading');
  return (
    <Sheet label={t('reader.lookUpAction')} onClose={onClose}>
      <Text role="heading" variant="heading">
        {t('reader.lookUpAction')}
      </Text>
      <View style={styles.words}>
        {tokens.map(({ word }, index) => (
          <Chip key={index} label={word} accessibilityLanguage="en" onPress={() => onPick(index)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
