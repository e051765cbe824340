import type { Unit } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Notice, TextButton } from '../ui';

interface CompletionActionsProps {
  industryId: string;
  nextLockedUnit: Unit | undefined;
  onUnitPress: (unit: Unit) => void;
}

/** What to do next when every accessible word of an industry is spelled. */
export function CompletionActions({ industryId, nextLockedUnit, onUnitPress }: CompletionActionsProps) {
  const { t } = useTranslation('words');
  const navigation = useNavigation();
  return (
    <Notice icon={Award} message={t('completed.title')}>
      <TextButton
        icon={RotateCw}
        label={t('completed.reviewOldest')}
        onPress={() => navigation.navigate('StudySession', { source: { kind: 'spelledReview', industryId } })}
      />
      {nextLockedUnit && (
        <TextButton
          icon={Lock}
          label={t('completed.nextUnit', { title: nextLockedUnit.title })}
          onPress={() => onUnitPress(nextLockedUnit)}
        />
      )}
      <TextButton
        icon={Plus}
        label={t('completed.anotherIndustry')}
        onPress={() => navigation.navigate('IndustryPicker')}
      />
    </Notice>
  );
}
