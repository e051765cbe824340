import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSessionPosition, type StudySession } from '../../domain/studySession';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

export const SessionProgress = memo(function SessionProgress({ session }: { session: StudySession }) {
  const { t } = useTranslation('study');
  const { wordCount } = session;
  const { wordNumber, completedFraction } = getSessionPosition(session);
  return (
    <View style={styles.row}>
      <ProgressBar fraction={completedFraction} label={t('session.progress', { wordNumber, wordCount })} />
      <Text variant="label" color="accentText">
        {`${wordNumber} / ${wordCount}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
