import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import Button from '../controls/Button';
import AppText from '../display/AppText';
import ButtonRow from '../layout/ButtonRow';
import DialogFrame from './DialogFrame';
import type { DialogOptions } from './overlayStore';
import { useHardwareBack } from './useHardwareBack';

const BODY_STYLE = { gap: spacing.md };

interface DialogProps {
  options: DialogOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

export default function Dialog({ options, onAnswer }: DialogProps) {
  const {
    title,
    message,
    content,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = options;
  useHardwareBack(() => onAnswer(false));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DialogFrame
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={() => onAnswer(false)}
    >
      <ScrollView
        contentContainerStyle={BODY_STYLE}
        alwaysBounceVertical={false}
      >
        <AppText role="heading" variant="section" maxScale={MAX_CHROME_SCALE}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="onSurfaceVariant">{message}</AppText>
        )}
        {content}
      </ScrollView>
      <ButtonRow>
        {cancelLabel !== null && (
          <Answer
            label={cancelLabel}
            variant="neutral"
            isCompact
            onPress={() => onAnswer(false)}
          />
        )}
        <Answer
          label={confirmLabel}
          variant={isDestructive ? 'dangerFilled' : 'primary'}
          isCompact
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </DialogFrame>
  );
}

const Answer = styled(Button)`
  flex-grow: 1;
`;
