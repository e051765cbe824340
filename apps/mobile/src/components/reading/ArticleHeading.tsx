import type { Article } from '@genba/api-types';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pointer from 'lucide-react-native/icons/pointer';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectIndustry } from '../../stores/catalogueSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { selectLastWpms } from './readingSelectors';

const HINTS = [
  { name: 'tapHint', icon: Pointer },
  { name: 'longPressHint', icon: Bookmark },
] as const;

/** The title, and the gesture hints until the learner has finished an article. */
export const ArticleHeading = memo(function ArticleHeading({ article }: { article: Article }) {
  const { t } = useTranslation('reading');
  const styles = useStyles();
  const store = useAppStore();
  const industryName = useAppSelector((state) => selectIndustry(state, article.industryId)?.nameEn);
  // Read once, so that a sync never moves the text.
  const [hasHints] = useState(() => selectLastWpms(store.getState()).size === 0);
  const details = t('reader.details', { level: article.level, wordCount: article.wordCount });

  return (
    <View style={styles.heading}>
      <Text variant="label" color="accentText" accessibilityLanguage="en">
        {[industryName, details].filter(Boolean).join(' · ')}
      </Text>
      <Text role="heading" variant="serifTitle" accessibilityLanguage="en">
        {article.title}
      </Text>
      {hasHints && (
        <View style={styles.hints}>
          {HINTS.map(({ name, icon }) => (
            <View key={name} style={styles.hint}>
              <Icon icon={icon} size={15} color="textMuted" />
              <Text variant="caption" color="textMuted" style={styles.hintText}>
                {t(`reader.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  heading: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  hints: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hintText: { flex: 1 },
}));
