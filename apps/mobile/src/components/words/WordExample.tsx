import type { Word } from '@genba/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFormRange } from '../../domain/exampleHighlight';
import { fontFamilies, spacing } from '../../theme';
import { Text } from '../ui';
import { PlayButton } from './PlayButton';

/** The example with its headword emphasised, its translation and its audio. A word may have none. */
export function WordExample({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { exampleEn, exampleJa } = word;
  if (!exampleEn) return null;
  const { start, end } = findFormRange(exampleEn, word.forms) ?? { start: 0, end: 0 };
  return (
    <View style={styles.example}>
      <View style={styles.texts}>
        <Text variant="serifBody" accessibilityLanguage="en">
          {exampleEn.slice(0, start)}
          <Text variant="serifBody" color="accentText" style={styles.headword}>
            {exampleEn.slice(start, end)}
          </Text>
          {exampleEn.slice(end)}
        </Text>
        {exampleJa ? (
          <Text variant="caption" color="textMuted" accessibilityLanguage="ja">
            {exampleJa}
          </Text>
        ) : null}
      </View>
      <PlayButton url={word.exampleAudioUrl} text={exampleEn} label={t('actions.playExample')} />
    </View>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  headword: { fontFamily: fontFamilies.serifBold },
});
