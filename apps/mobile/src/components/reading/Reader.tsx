import type { Article } from '@genba/api-types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findText, splitParagraphs, type TextSelection } from '../../domain/paragraphs';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useStudyEvent } from '../../hooks/useStudyEvent';
import { durations } from '../../theme';
import { KeepAwake, StackHeader, useToast } from '../ui';
import { ArticleText } from './ArticleText';
import { DictionarySheet } from './DictionarySheet';
import { PhraseSheet } from './PhraseSheet';
import { ReaderControls } from './ReaderControls';
import type { FinishedReading } from './ReadingResult';
import { selectAverageWpm, selectTermIndex } from './readingSelectors';
import { TextSizeControl } from './TextSizeControl';
import { findStartTokenIndex, type ParagraphListRef } from './useArticleScroll';
import { usePacemaker } from './usePacemaker';
import { useTextInteraction } from './useTextInteraction';
import { WordPickerSheet } from './WordPickerSheet';

interface ReaderProps {
  article: Article;
  highlightText?: string;
  onFinish: (reading: FinishedReading) => void;
}

export function Reader({ article, highlightText, onFinish }: ReaderProps) {
  const { t } = useTranslation('reading');
  const store = useAppStore();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const listRef: ParagraphListRef = useRef(null);
  const termIndex = useAppSelector((state) => selectTermIndex(state, article.industryId));
  const { paragraphs, tokenCount } = useMemo(() => splitParagraphs(article.body), [article.body]);
  const [initialSelection] = useState(() => (highlightText ? findText(paragraphs, highlightText, termIndex) : null));
  const interaction = useTextInteraction(article, termIndex, initialSelection);
  const { openSheet, closeSheet } = interaction;
  const isPaused = openSheet !== null || !isFocused;
  const recorder = useStudyEvent({ kind: 'reading', sourceId: article.id, isPaused });
  const pacemaker = usePacemaker(tokenCount, isPaused);

  useEffect(() => {
    if (highlightText && !initialSelection) showToast({ message: t('reader.textMissing') });
  }, [highlightText, initialSelection, showToast, t]);

  function startPacemaker(): void {
    const list = listRef.current;
    pacemaker.startPacemaker(list ? findStartTokenIndex(list, paragraphs, pacemaker.cursor) : undefined);
  }

  function finishReading(): void {
    const previousAverageWpm = selectAverageWpm(store.getState());
    const readingSec = recorder.getDurationSec();
    recorder.saveEvent({ readingWords: article.wordCount, readingSec });
    onFinish({ article, readingSec, previousAverageWpm, lookups: interaction.listLookups() });
  }

  function lookUpPickedWord(selection: TextSelection): void {
    closeSheet();
    // iOS cannot present a modal while another is being dismissed.
    setTimeout(() => interaction.handleGesture('press', selection), durations.sheet);
  }

  // A sheet would cover the Paywall, so it closes while another screen is on top.
  const visibleSheet = isFocused ? openSheet : null;
  return (
    <>
      <StackHeader>
        <TextSizeControl />
      </StackHeader>
      <ArticleText
        listRef={listRef}
        article={article}
        paragraphs={paragraphs}
        termIndex={termIndex}
        cursor={pacemaker.cursor}
        selection={interaction.selection}
        initialSelection={initialSelection}
        onGesture={interaction.handleGesture}
      />
      <ReaderControls
        isPacemakerOn={pacemaker.isOn}
        onTogglePacemaker={pacemaker.isOn ? pacemaker.stopPacemaker : startPacemaker}
        onFinish={finishReading}
      />
      {pacemaker.isRunning && <KeepAwake />}
      {visibleSheet?.name === 'dictionary' && (
        <DictionarySheet
          lookup={interaction.getLookup(visibleSheet.selection)}
          article={article}
          onClose={closeSheet}
        />
      )}
      {visibleSheet?.name === 'phrase' && (
        <PhraseSheet
          initialPhrase={visibleSheet.selection}
          onSave={(phrase) => interaction.bookmarkPhrase(phrase, visibleSheet.replacedBookmarkId)}
          onClose={closeSheet}
        />
      )}
      {visibleSheet?.name === 'wordPicker' && (
        <WordPickerSheet
          tokens={visibleSheet.selection.tokens}
          onPick={(index) => lookUpPickedWord({ ...visibleSheet.selection, firstIndex: index, lastIndex: index })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
