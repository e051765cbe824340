import type { DictionaryEntry, DictionaryTerm } from '@genba/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Senses } from '../../domain/lookups';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectIndustry } from '../../stores/catalogueSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { Badge, SectionLabel, Text } from '../ui';

/** `title` is the sheet's, which a term repeats only when its headword differs. */
export function DictionarySenses({ senses, title }: { senses: Senses; title: string }) {
  const { t } = useTranslation('reading');
  const { industryTerms, entries, otherTerms } = senses;
  return (
    <>
      {industryTerms.map((term, index) => (
        <TermSense key={term.wordId} term={term} title={title} isPrimary={index === 0} />
      ))}
      {entries.length > 0 && <SectionLabel>{t('dictionary.label')}</SectionLabel>}
      {entries.map((entry, index) => (
        <GeneralSense key={index} entry={entry} />
      ))}
      {otherTerms.map((term) => (
        <TermSense key={term.wordId} term={term} title={title} isPrimary={false} />
      ))}
    </>
  );
}

function TermSense({ term, title, isPrimary }: { term: DictionaryTerm; title: string; isPrimary: boolean }) {
  const { t } = useTranslation('reading');
  const styles = useStyles();
  const language = useLanguage();
  const industry = useAppSelector((state) => selectIndustry(state, term.industryId));
  if (term.meaningsJa.length === 0) return null;
  const label = industry && t('dictionary.industrySense', { industry: getIndustryName(industry, language) });
  return (
    <View style={[styles.term, isPrimary && styles.primaryTerm]}>
      <Text variant="footnoteStrong" color={isPrimary ? 'accentText' : 'textMuted'}>
        {[label, term.headword !== title && term.headword].filter(Boolean).join(' · ')}
      </Text>
      <Text variant={isPrimary ? 'heading' : 'bodyStrong'} accessibilityLanguage="ja">
        {term.meaningsJa.join('、')}
      </Text>
      {isPrimary && term.exampleEn ? (
        <Text variant="serifBody" accessibilityLanguage="en">
          {term.exampleEn}
        </Text>
      ) : null}
    </View>
  );
}

function GeneralSense({ entry: { headword, partOfSpeech, definitions } }: { entry: DictionaryEntry }) {
  const { t } = useTranslation(['reading', 'common']);
  const styles = useStyles();
  // The dictionary has more parts of speech than the catalogue, and editors can enter any.
  const partOfSpeechKeys = [`common:partsOfSpeech.${partOfSpeech}`, `dictionary.partsOfSpeech.${partOfSpeech}`];
  return (
    <View style={styles.entry}>
      <View style={styles.entryHeader}>
        <Text variant="serifSubheading" accessibilityLanguage="en" style={styles.shrink}>
          {headword}
        </Text>
        {partOfSpeech ? <Badge label={t(partOfSpeechKeys, { defaultValue: partOfSpeech })} /> : null}
      </View>
      <View accessible accessibilityLanguage="ja" style={styles.definitions}>
        {definitions.map((definition, index) => (
          <Text key={index} style={styles.shrink}>
            {definitions.length > 1 ? `${index + 1}. ${definition}` : definition}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  term: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  primaryTerm: { paddingVertical: spacing.lg, backgroundColor: colors.accentTint },
  entry: { gap: spacing.xs },
  entryHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  definitions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  shrink: { flexShrink: 1 },
}));
