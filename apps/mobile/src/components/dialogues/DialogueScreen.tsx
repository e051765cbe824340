import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '../../core/navigation/routes';
import { useContentDownload, useIndustryContent } from '../../hooks/useCatalogue';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../stores/learnerSelectors';
import { EmptyState, RetryState, Screen, ScreenScrollView, Skeleton, StackHeader } from '../ui';
import { DialoguePractice } from './DialoguePractice';

const BUBBLE_HEIGHT = 124;

export function DialogueScreen({ route }: StackScreenProps<'Dialogue'>) {
  const { industryId, dialogueId, highlightText } = route.params;
  const { content } = useIndustryContent(industryId);
  const dialogue = content?.dialogues.find(({ id }) => id === dialogueId);

  if (dialogue && dialogue.lines.length > 0) {
    return (
      <Screen>
        {/* An edit that changes the line count restarts the playback, whose line index may be out of range. */}
        <DialoguePractice
          key={`${dialogue.id}/${dialogue.lines.length}`}
          dialogue={dialogue}
          highlightText={highlightText}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={dialogue?.title} />
      <MissingLines industryId={industryId} hasContent={content !== undefined} isLocked={dialogue?.isLocked ?? false} />
    </Screen>
  );
}

interface MissingLinesProps {
  industryId: string;
  hasContent: boolean;
  isLocked: boolean;
}

function MissingLines({ industryId, hasContent, isLocked }: MissingLinesProps) {
  const { t } = useTranslation(['dialogues', 'common']);
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const { hasFailed, retryDownload } = useContentDownload(industryId);

  function renderMessage() {
    // After a purchase, the stored dialogue is locked until its lines are downloaded.
    if (isLocked && !isPremium) {
      const action = { label: t('locked.action'), onPress: () => navigation.navigate('Paywall', {}) };
      return <EmptyState icon={Lock} title={t('locked.title')} action={action} />;
    }
    if (hasFailed) return <RetryState title={t('loadFailed')} onRetry={retryDownload} />;
    if (hasContent && !isLocked) {
      const action = { label: t('common:actions.back'), onPress: () => navigation.goBack() };
      return <EmptyState icon={MessagesSquare} title={t('removed')} action={action} />;
    }
    return null;
  }

  const message = renderMessage();
  return (
    <ScreenScrollView hasBottomInset scrollEnabled={message !== null}>
      {message ?? [0, 1, 2, 3].map((index) => <Skeleton key={index} height={BUBBLE_HEIGHT} />)}
    </ScreenScrollView>
  );
}
