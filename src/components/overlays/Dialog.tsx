import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { withOpacity } from '../../theme/theme';
import {
  opacities,
  radius,
  SCRIM_COLOR,
  sizes,
  spacing,
} from '../../theme/tokens';
import Button from '../controls/Button';
import AppText from '../display/AppText';
import ButtonRow from '../layout/ButtonRow';
import type { DialogOptions } from './overlayStore';
import Reveal from './Reveal';
import { useHardwareBack } from './useHardwareBack';

const BODY_STYLE = { gap: spacing.md };
const REVEAL_STYLE = {
  width: '100%',
  maxWidth: sizes.maxDialogWidth,
  flexShrink: 1,
} as const;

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
  const { top, bottom } = useSafeAreaInsets();
  useHardwareBack(() => onAnswer(false));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Scrim
      style={{
        paddingTop: top + spacing.xxl,
        paddingBottom: bottom + spacing.xxl,
      }}
    >
      <Reveal style={REVEAL_STYLE}>
        <Panel
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => onAnswer(false)}
        >
          <ScrollView
            contentContainerStyle={BODY_STYLE}
            alwaysBounceVertical={false}
          >
            <AppText role="heading" variant="section">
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
        </Panel>
      </Reveal>
    </Scrim>
  );
}

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
  padding-left: ${spacing.xxl}px;
  padding-right: ${spacing.xxl}px;
  background-color: ${withOpacity(SCRIM_COLOR, opacities.scrim)};
`;

const Panel = styled.View`
  flex-shrink: 1;
  gap: ${spacing.xl}px;
  padding: ${spacing.xxl}px;
  border-radius: ${radius.sheet}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;

const Answer = styled(Button)`
  flex-grow: 1;
`;
