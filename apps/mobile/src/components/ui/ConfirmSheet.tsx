import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONTROL_FONT_SCALE } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While true, the sheet shows a spinner and cannot be dismissed. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const cancelUnlessLoading = () => {
    if (!isLoading) onCancel();
  };
  return (
    <Sheet
      label={title}
      onClose={cancelUnlessLoading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={cancelUnlessLoading} />
        </>
      }
    >
      <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
