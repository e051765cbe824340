import type { Unit } from '@genba/api-types';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Divider, Icon, type IconComponent, ListRow, Text } from '../ui';

interface CompletionActionsProps {
  industryId: string;
  nextLockedUnit: Unit | undefined;
  onUnitPress: (unit: Unit) => void;
}

/** What to do next when every accessible word of an industry is spelled. */
export function CompletionActions({ industryId, nextLockedUnit, onUnitPress }: CompletionActionsProps) {
  const { t } = useTranslation('words');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.banner}>
        <Icon icon={Award} size={spacing.xl} color="accentText" />
        <Text variant="captionStrong" color="accentText" style={styles.title}>
          {t('completed.title')}
        </Text>
      </View>
      <ActionRow
        icon={RotateCw}
        title={t('completed.reviewOldest')}
        onPress={() => navigation.navigate('StudySession', { source: { kind: 'spelledReview', industryId } })}
      />
      {nextLockedUnit && (
        <ActionRow
          icon={Lock}
          title={t('completed.nextUnit', { title: nextLockedUnit.title })}
          onPress={() => onUnitPress(nextLockedUnit)}
        />
      )}
      <ActionRow
        icon={Plus}
        title={t('completed.anotherIndustry')}
        onPress={() => navigation.navigate('IndustryPicker')}
      />
    </View>
  );
}

function ActionRow({ icon, ...props }: { icon: IconComponent; title: string; onPress: () => void }) {
  return (
    <>
      <ListRow
        leading={<Icon icon={icon} color="brandText" />}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        {...props}
      />
      <Divider />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
}));
