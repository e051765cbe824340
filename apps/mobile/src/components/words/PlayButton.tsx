import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Clip, useAudio } from '../../hooks/useAudio';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../stores/deviceSlice';
import { sizes } from '../../theme';
import { IconButton, type IconButtonTone } from '../ui';

/** Whether a clip can be offered: it is ready, or it can be downloaded and has not failed. */
export function useIsClipAvailable({ url, text }: Clip): boolean {
  const { isClipReady, prepareClip } = useAudio();
  const isOnline = useAppSelector(selectIsOnline);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline && url) void prepareClip({ url, text }).then((isReady) => setFailedUrl(isReady ? null : url));
  }, [isOnline, prepareClip, text, url]);

  return (isOnline && url !== null && url !== failedUrl) || isClipReady({ url, text });
}

interface PlayButtonProps extends Clip {
  label?: string;
  tone?: IconButtonTone;
  size?: number;
}

/** Without playable audio it leaves an empty space of its size, so that nothing around it moves. */
export function PlayButton({ url, text, label, tone = 'accent', size = sizes.touchTarget }: PlayButtonProps) {
  const { t } = useTranslation();
  const { playClip } = useAudio();
  const isAvailable = useIsClipAvailable({ url, text });
  if (!isAvailable) return <View style={{ width: size, height: size }} />;
  return (
    <IconButton
      icon={Volume2}
      label={label ?? t('actions.playAudio')}
      tone={tone}
      size={size}
      onPress={() => playClip({ url, text })}
    />
  );
}
