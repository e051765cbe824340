import type { Article } from '@genba/api-types';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { estimateReadingMinutes } from '../../domain/readingList';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { selectIndustry } from '../../stores/catalogueSelectors';
import { spacing } from '../../theme';
import { Badge, Icon, Text, TouchableCard } from '../ui';
import { selectAverageWpm, selectLastWpms, selectStudyingWordCount } from './readingSelectors';

/** The height of a card with a one-line title. */
export const ARTICLE_CARD_HEIGHT = 138;

export function ArticleCard({ article, onPress }: { article: Article; onPress: () => void }) {
  const { t } = useTranslation(['reading', 'common']);
  const industryName = useAppSelector((state) => selectIndustry(state, article.industryId)?.nameEn);
  const lastWpm = useFocusedSelector((state) => selectLastWpms(state).get(article.id));
  const minutes = useFocusedSelector((state) => estimateReadingMinutes(article.wordCount, selectAverageWpm(state)));
  const hasPainted = useHasPainted();
  const studyingCount = useFocusedSelector((state) => (hasPainted ? selectStudyingWordCount(state, article) : 0));

  return (
    <TouchableCard testID="article-card" onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="accentText" numberOfLines={1} style={styles.shrink}>
          {industryName}
        </Text>
        <Badge label={t('list.level', { level: article.level })} />
      </View>
      <Text variant="serifHeading" accessibilityLanguage="en">
        {article.title}
      </Text>
      {article.titleJa ? (
        <Text variant="caption" color="textMuted" accessibilityLanguage="ja">
          {article.titleJa}
        </Text>
      ) : null}
      <View style={styles.footer}>
        <View style={[styles.detail, styles.length]}>
          <Icon icon={Clock} size={15} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.shrink}>
            {t('common:wordCount', { count: article.wordCount })} · {t('list.minutes', { minutes })}
          </Text>
        </View>
        {studyingCount > 0 && <Badge tone="accent" label={t('list.studyingWords', { count: studyingCount })} />}
        {lastWpm !== undefined && (
          <View style={styles.detail}>
            <Icon icon={Check} size={15} color="success" />
            <Text variant="captionStrong" color="success">
              {lastWpm === null ? t('list.finished') : t('wpmValue', { wpm: lastWpm })}
            </Text>
          </View>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  length: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
