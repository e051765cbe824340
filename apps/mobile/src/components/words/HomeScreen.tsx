import type { Industry } from '@genba/api-types';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { countStreakDays } from '../../domain/streak';
import { useIndustriesDownload } from '../../hooks/useCatalogue';
import { useAppSelector, useFocusedSelector } from '../../hooks/useStore';
import { selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { selectToday } from '../../stores/deviceSlice';
import { selectStudyEvents } from '../../stores/learnerSelectors';
import { createStylesHook, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Card, EmptyState, Icon, IconButton, RetryState, Screen, Skeleton, TabHeader, Text, TextButton } from '../ui';
import { OfflineNotice, StorageFailureNotice } from './DeviceNotices';
import { INDUSTRY_CARD_HEIGHT, IndustryCard } from './IndustryCard';
import { StudyGuide } from './StudyGuide';
import { TodayCard } from './TodayCard';

/** As many as a phone shows whole below the Today card. */
const FIRST_FRAME_CARD_COUNT = 2;

const selectStreakDayCount = createSelector([selectStudyEvents, selectToday], countStreakDays);

export function HomeScreen() {
  const { t } = useTranslation(['words', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const industries = useAppSelector(selectSelectedIndustries);
  const listRef = useRef<FlatList<Industry>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Words')}>
        <StreakBadge />
        <IconButton icon={Search} label={t('home.search')} onPress={() => navigation.navigate('WordList', {})} />
      </TabHeader>
      <FlatList
        ref={listRef}
        data={industries}
        initialNumToRender={3}
        windowSize={3}
        renderItem={({ item, index }) => <IndustryCard industry={item} isDeferred={index >= FIRST_FRAME_CARD_COUNT} />}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.notices}
        ListHeaderComponent={
          <>
            <StorageFailureNotice />
            <OfflineNotice />
            <TodayCard />
          </>
        }
        ListEmptyComponent={<NoIndustries />}
        ListFooterComponent={
          industries.length > 0 ? (
            <>
              <TextButton
                icon={Plus}
                variant="captionStrong"
                label={t('home.addIndustry')}
                onPress={() => navigation.navigate('IndustryPicker')}
              />
              <StudyGuide />
            </>
          ) : null
        }
      />
    </Screen>
  );
}

function StreakBadge() {
  const { t } = useTranslation('words');
  const styles = useStyles();
  const count = useFocusedSelector(selectStreakDayCount);
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('home.streakLabel', { count })} style={styles.streak}>
      <Icon icon={Flame} size={16} color="accentText" />
      <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('home.streak', { count })}
      </Text>
    </View>
  );
}

/** The industry tree is not on the device yet, or editors have removed every chosen industry. */
function NoIndustries() {
  const { t } = useTranslation(['words', 'industries']);
  const navigation = useNavigation();
  const hasIndustryTree = useAppSelector((state) => state.catalogue.industries.length > 0);
  const { hasFailed, retryDownload } = useIndustriesDownload();
  if (!hasIndustryTree && !hasFailed) return <Skeleton height={INDUSTRY_CARD_HEIGHT} />;
  return (
    <Card>
      {hasIndustryTree ? (
        <EmptyState
          icon={Layers}
          title={t('home.noIndustries')}
          action={{ label: t('home.chooseIndustries'), onPress: () => navigation.navigate('IndustryPicker') }}
        />
      ) : (
        <RetryState title={t('industries:loadFailed')} onRetry={retryDownload} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  notices: { gap: spacing.md },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
