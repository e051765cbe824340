import type { Dialogue } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSpeakers } from '../../domain/dialoguePlayback';
import { createStylesHook, radii, spacing } from '../../theme';
import { Badge, Icon, Text, TouchableCard } from '../ui';
import { PremiumBadge } from '../words/WordBadges';

export const DIALOGUE_CARD_HEIGHT = 152;

interface DialogueCardProps {
  dialogue: Dialogue;
  sceneNumber: number;
  isPractised: boolean;
}

export function DialogueCard({ dialogue, sceneNumber, isPractised }: DialogueCardProps) {
  const { t } = useTranslation('dialogues');
  const styles = useStyles();
  const navigation = useNavigation();
  const [firstLine] = dialogue.lines;
  const details = [t('list.lineCount', { count: dialogue.lineCount }), listSpeakers(dialogue.lines).join(' / ')];

  function openDialogue(): void {
    const params = { industryId: dialogue.industryId, dialogueId: dialogue.id };
    if (dialogue.isLocked) navigation.navigate('Paywall', { destination: { name: 'Dialogue', params } });
    else navigation.navigate('Dialogue', params);
  }

  return (
    <TouchableCard testID="dialogue-card" onPress={openDialogue} style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="accentText" style={styles.sceneNumber}>
          {t('list.sceneNumber', { number: sceneNumber })}
        </Text>
        {isPractised && <Badge icon={Check} tone="success" label={t('list.practised')} />}
        {dialogue.isLocked && <PremiumBadge />}
      </View>
      <Text variant="heading" accessibilityLanguage="ja">
        {dialogue.title}
      </Text>
      <Text variant="caption" color="textMuted" accessibilityLanguage="ja">
        {dialogue.scene}
      </Text>
      {firstLine && (
        <View style={styles.quote}>
          <Text variant="serifCaption" accessibilityLanguage="en" numberOfLines={2}>
            {firstLine.textEn}
          </Text>
        </View>
      )}
      <View style={styles.details}>
        <Icon icon={MessagesSquare} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.detailsText}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </TouchableCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.xs },
  header: { minHeight: spacing.gutter, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  sceneNumber: { flexGrow: 1 },
  quote: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.brandTint,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  detailsText: { flex: 1 },
}));
