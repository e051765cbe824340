import { createSelector } from '@reduxjs/toolkit';
import Eye from 'lucide-react-native/icons/eye';
import Headphones from 'lucide-react-native/icons/headphones';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REQUIRED_CORRECT_COUNT } from '../../domain/phases';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectProgressByWordId } from '../../stores/learnerSelectors';
import { spacing } from '../../theme';
import { IconTile, ListCard, ListRow, SectionLabel } from '../ui';

const STEPS = [
  { name: 'read', icon: Eye },
  { name: 'listen', icon: Headphones },
  { name: 'type', icon: Keyboard },
] as const;

const selectHasProgress = createSelector(
  [selectProgressByWordId],
  (progressByWordId) => Object.keys(progressByWordId).length > 0,
);

/** Explains the three steps. Absent once a word has been started. */
export function StudyGuide() {
  const { t } = useTranslation('words');
  const hasProgress = useFocusedSelector(selectHasProgress);
  if (hasProgress) return null;
  return (
    <View style={styles.guide}>
      <SectionLabel>{t('guide.title')}</SectionLabel>
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`guide.${name}.title`)}
            subtitle={t(`guide.${name}.message`, { requiredCount: REQUIRED_CORRECT_COUNT })}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ guide: { gap: spacing.sm } });
