import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, Entrance, Icon, Text, TextButton } from '../ui';
import type { DialoguePlayback } from './useDialoguePlayback';

/** Ends the transcript with the next exercise: listen, then repeat, then each role in turn. */
export function FinishedCard({ playback, speakerCount }: { playback: DialoguePlayback; speakerCount: number }) {
  const { t } = useTranslation(['dialogues', 'common']);
  const navigation = useNavigation();
  const { state, dispatch } = playback;

  function startNextExercise(): void {
    if (state.mode === 'listen') {
      dispatch({ type: 'setMode', mode: 'repeat' });
      dispatch({ type: 'play' });
    } else if (state.mode === 'repeat') {
      dispatch({ type: 'setMode', mode: 'rolePlay' });
    } else {
      dispatch({ type: 'setSpeaker', speakerIndex: (state.speakerIndex + 1) % speakerCount });
      dispatch({ type: 'play' });
    }
  }

  return (
    <Entrance>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <Entrance effect="pop">
            <Icon icon={CircleCheck} size={36} color="success" />
          </Entrance>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} isCentered>
            {t('finished.title')}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t(`finished.messages.${state.mode}`)}
          </Text>
        </View>
        <Button label={t(`finished.actions.${state.mode}`)} onPress={startNextExercise} />
        <TextButton label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
});
