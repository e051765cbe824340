import type { PartOfSpeech, Phase } from '@genba/api-types';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

export function PhaseBadge({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  return <Badge label={t(`phases.${phase}`)} dotColor={phase} />;
}

export function PartOfSpeechBadge({ partOfSpeech }: { partOfSpeech: PartOfSpeech | null }) {
  const { t } = useTranslation();
  return partOfSpeech && <Badge label={t(`partsOfSpeech.${partOfSpeech}`)} />;
}

export function PremiumBadge({ hasIcon = true }: { hasIcon?: boolean }) {
  const { t } = useTranslation();
  return <Badge label={t('premium')} tone="accent" icon={hasIcon ? Lock : undefined} />;
}
