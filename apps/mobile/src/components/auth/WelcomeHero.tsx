import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, sizes, spacing, useColors } from '../../theme';
import { getIndustryIcon } from '../industries/industryIcons';
import { Entrance, Icon, Text } from '../ui';

const SAMPLE_TERMS = [
  { term: 'occupancy rate', iconName: 'hotel' },
  { term: 'bill of lading', iconName: 'ship' },
  { term: 'vital signs', iconName: 'stethoscope' },
  { term: 'collateral', iconName: 'landmark' },
];

/** On a shorter screen, or with larger text, the sample terms would push the form out of view. */
const MIN_HEIGHT_FOR_TERMS = 740;

export function WelcomeHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasTerms = height / fontScale >= MIN_HEIGHT_FOR_TERMS && !isCompact;
  return (
    <LinearGradient
      colors={[colors.brandDeep, colors.brand]}
      style={[styles.hero, { paddingTop: insets.top + (hasTerms ? spacing.xxl : spacing.lg) }]}
    >
      <View style={styles.brand}>
        <View aria-hidden style={styles.mark}>
          <Text variant="serifTitle" color="onAccent" maxFontSizeMultiplier={1}>
            G
          </Text>
        </View>
        <Text role="heading" variant="serifHeading" color="onBrand">
          Genba English
        </Text>
      </View>
      {!isCompact && (
        <Text variant="title" color="onBrand">
          {t('tagline')}
        </Text>
      )}
      {hasTerms && (
        <View style={styles.terms}>
          {SAMPLE_TERMS.map(({ term, iconName }, index) => (
            <Entrance key={term} delayMs={80 * index} style={styles.term}>
              <Icon icon={getIndustryIcon(iconName)} size={14} color="onBrand" />
              <Text variant="serifStrong" color="onBrand">
                {term}
              </Text>
            </Entrance>
          ))}
        </View>
      )}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
    backgroundColor: colors.accent,
  },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  term: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandTint,
  },
}));
