import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { createStylesHook, radii, spacing } from '../../theme';
import { Entrance, IconButton, Text } from '../ui';

const FONT_SIZES = [15, 17, 19, 22, 25, 28];

/** Expands within the header, so the text stays visible while its size changes. */
export const TextSizeControl = memo(function TextSizeControl() {
  const { t } = useTranslation('reading');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const fontSize = useAppSelector((state) => state.preferences.readerFontSize);
  const [isExpanded, setIsExpanded] = useState(false);
  const smallerSize = FONT_SIZES.filter((size) => size < fontSize).pop();
  const largerSize = FONT_SIZES.find((size) => size > fontSize);
  const setFontSize = (readerFontSize = fontSize) => dispatch(preferencesChanged({ readerFontSize }));

  return (
    <View style={styles.control}>
      {isExpanded && (
        <Entrance effect="advance" style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('reader.smallerText')}
            disabled={!smallerSize}
            onPress={() => setFontSize(smallerSize)}
          />
          <Text variant="serifStrong" aria-live="polite">
            {fontSize}
          </Text>
          <IconButton
            icon={Plus}
            label={t('reader.largerText')}
            disabled={!largerSize}
            onPress={() => setFontSize(largerSize)}
          />
        </Entrance>
      )}
      <IconButton
        icon={ALargeSmall}
        label={t('reader.textSize')}
        aria-expanded={isExpanded}
        tone={isExpanded ? 'accent' : 'neutral'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', gap: spacing.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
