import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectIndustries, selectIndustryGroups, selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { spacing } from '../../theme';
import { Chip, SectionLabel, Sheet, Text } from '../ui';
import { getIndustryIcon } from './industryIcons';

/** The state of an `IndustryFilter`: the chosen industry while it exists, or else the learner's first. */
export function useIndustryFilter(): [industryId: string | undefined, setIndustryId: (industryId: string) => void] {
  const industries = useAppSelector(selectIndustries);
  const selectedIndustries = useAppSelector(selectSelectedIndustries);
  const [chosenId, setChosenId] = useState<string>();
  const industry = industries.find(({ id }) => id === chosenId) ?? selectedIndustries[0] ?? industries[0];
  return [industry?.id, setChosenId];
}

interface IndustryFilterProps {
  industryId: string;
  onChange: (industryId: string) => void;
}

/** A row of chips for the learner's industries, and a sheet of all the others. */
export function IndustryFilter({ industryId, onChange }: IndustryFilterProps) {
  const { t } = useTranslation('reading');
  const language = useLanguage();
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndustries = useAppSelector(selectSelectedIndustries);
  const otherIndustries = useAppSelector(selectIndustries).filter((industry) => !selectedIndustries.includes(industry));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipIndustries = [...selectedIndustries, ...otherIndustries.filter(({ id }) => id === industryId)];

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        <View role="radiogroup" aria-label={t('filter.label')} style={styles.chips}>
          {chipIndustries.map((industry) => (
            <Chip
              key={industry.id}
              role="radio"
              label={getIndustryName(industry, language)}
              isSelected={industry.id === industryId}
              onPress={() => onChange(industry.id)}
              onLayout={({ nativeEvent }) =>
                industry.id === industryId && scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - 2 * spacing.xxl })
              }
            />
          ))}
        </View>
        {otherIndustries.length > 0 && (
          <Chip label={t('filter.others')} trailingIcon={ChevronDown} onPress={() => setIsSheetOpen(true)} />
        )}
      </ScrollView>
      {isSheetOpen && (
        <OtherIndustriesSheet industryId={industryId} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function OtherIndustriesSheet({ industryId, onChange, onClose }: IndustryFilterProps & { onClose: () => void }) {
  const { t } = useTranslation('reading');
  const language = useLanguage();
  const selectedIndustries = useAppSelector(selectSelectedIndustries);
  const groups = useAppSelector(selectIndustryGroups)
    .map(({ group, industries }) => ({
      group,
      industries: industries.filter((industry) => !selectedIndustries.includes(industry)),
    }))
    .filter(({ industries }) => industries.length > 0);
  useCloseOnBlur(onClose);

  return (
    <Sheet label={t('filter.others')} onClose={onClose}>
      <Text role="heading" variant="heading">
        {t('filter.others')}
      </Text>
      <View style={styles.groups}>
        {groups.map(({ group, industries }) => (
          <Fragment key={group.id}>
            <SectionLabel>{getIndustryName(group, language)}</SectionLabel>
            <View role="radiogroup" aria-label={getIndustryName(group, language)} style={styles.wrappedChips}>
              {industries.map((industry) => (
                <Chip
                  key={industry.id}
                  role="radio"
                  icon={getIndustryIcon(industry.iconName)}
                  label={getIndustryName(industry, language)}
                  isSelected={industry.id === industryId}
                  onPress={() => {
                    onChange(industry.id);
                    onClose();
                  }}
                />
              ))}
            </View>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chips: { flexDirection: 'row', gap: spacing.sm },
  groups: { gap: spacing.xs },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
