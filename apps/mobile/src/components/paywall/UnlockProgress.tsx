import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import Crown from 'lucide-react-native/icons/crown';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getContentQueryOptions } from '../../hooks/useCatalogue';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIndustryContent, selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { createStylesHook, radii, sizes, spacing, useColors } from '../../theme';
import { Button, Entrance, Icon, ScreenScrollView, StackHeader, Text, useToast } from '../ui';

const EMBLEM_SIZE = 96;

interface UnlockProgressProps {
  /** The industry that the next screen shows. Without it, all of the learner's industries are awaited. */
  industryId?: string;
  onUnlocked: () => void;
}

/** Waits for the paid content, which a free account's copy lacks, so that the next screen is never locked. */
export function UnlockProgress({ industryId, onUnlocked }: UnlockProgressProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const { isDownloaded, hasFailed, retryDownload } = usePaidContentDownload(industryId);

  const completeUnlock = useEffectEvent(() => {
    playHaptic('success');
    showToast({ message: t('unlocking.done') });
    onUnlocked();
  });

  useEffect(() => {
    if (isDownloaded && isFocused) completeUnlock();
  }, [isDownloaded, isFocused]);

  return (
    <>
      <StackHeader leadingAction="close" />
      <ScreenScrollView hasBottomInset contentContainerStyle={styles.content}>
        <Entrance effect="pop" style={styles.emblem}>
          <Icon icon={Crown} size={EMBLEM_SIZE / 2} color="onBrandAccent" />
        </Entrance>
        <Text role="heading" variant="title" isCentered>
          {t('unlocking.title')}
        </Text>
        <Text aria-live="polite" color="textMuted" isCentered>
          {t(hasFailed ? 'unlocking.failedMessage' : 'unlocking.message')}
        </Text>
        <View style={styles.action}>
          {hasFailed ? (
            <Button icon={RotateCw} label={t('common:actions.retry')} onPress={retryDownload} />
          ) : (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.brandText} />
          )}
        </View>
      </ScreenScrollView>
    </>
  );
}

function usePaidContentDownload(industryId: string | undefined) {
  const dispatch = useAppDispatch();
  const selectedIndustries = useAppSelector(selectSelectedIndustries);
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const industryIds = industryId ? [industryId] : selectedIndustries.map(({ id }) => id);
  const isDownloaded = useAppSelector((state) =>
    industryIds.every((id) => selectIndustryContent(state, id)?.isPremium),
  );
  const queries = useQueries({ queries: industryIds.map((id) => getContentQueryOptions(dispatch, id, premiumUntil)) });
  return {
    isDownloaded,
    hasFailed: !isDownloaded && queries.every(({ isFetching }) => !isFetching),
    retryDownload: () => queries.forEach(({ refetch }) => void refetch()),
  };
}

const useStyles = createStylesHook((colors) => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  action: { minHeight: sizes.control + sizes.buttonShadow, justifyContent: 'center', marginBottom: spacing.xxl },
}));
