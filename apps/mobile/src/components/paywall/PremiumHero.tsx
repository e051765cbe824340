import Crown from 'lucide-react-native/icons/crown';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIndustries } from '../../stores/catalogueSelectors';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon, type IconComponent, Text } from '../ui';

export function PremiumHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const industries = useAppSelector(selectIndustries);
  const wordCount = industries.reduce((total, industry) => total + industry.wordCount, 0);
  const dialogueCount = industries.reduce((total, industry) => total + industry.dialogueCount, 0);

  function renderBenefit(icon: IconComponent, text: string) {
    return (
      <View style={styles.row}>
        <Icon icon={icon} size={isCompact ? 16 : 20} color="onBrandAccent" />
        <Text variant={isCompact ? 'caption' : 'body'} color="onBrand" style={styles.rowText}>
          {text}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <View style={styles.row}>
        <Icon icon={Crown} size={isCompact ? 16 : 20} color="onBrandAccent" />
        <Text variant="label" color="onBrandAccent" style={styles.rowText}>
          {t('productName')}
        </Text>
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} color="onBrand">
        {t('headline')}
      </Text>
      {wordCount > 0 && renderBenefit(Layers, t('benefits.words', { count: industries.length, wordCount }))}
      {dialogueCount > 0 && renderBenefit(MessagesSquare, t('benefits.dialogues', { count: dialogueCount }))}
      {renderBenefit(RefreshCw, t('benefits.updates'))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.card, backgroundColor: colors.brand },
  compactHero: { gap: spacing.xs, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
}));
