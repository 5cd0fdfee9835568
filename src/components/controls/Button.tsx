import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/palettes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';
import type { StyleableProps } from '../styleable';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceHigh', content: 'onSurface' },
  text: { background: null, content: 'primary' },
  danger: { background: 'surfaceHigh', content: 'error' },
  dangerFilled: { background: 'error', content: 'onError' },
} satisfies Record<
  string,
  { background: ColorToken | null; content: ColorToken }
>;

interface ButtonProps extends StyleableProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Uses the minimum height, for a header or a row. */
  isCompact?: boolean;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  ...styleProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Pill
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      {...styleProps}
      $background={background ? colors[background] : 'transparent'}
      $isCompact={isCompact}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <AppIcon icon={icon} color={colors[content]} />}
      <Label
        variant={isCompact ? 'control' : 'itemTitle'}
        font="semibold"
        maxScale={MAX_CHROME_SCALE}
        color={content}
        align="center"
      >
        {label}
      </Label>
    </Pill>
  );
}

const Pill = styled(Touchable)<{ $background: string; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? sizes.touchTarget : sizes.button)}px;
  padding: ${spacing.sm}px
    ${({ $isCompact }) => ($isCompact ? spacing.lg : spacing.xxl)}px;
  border-radius: ${radius.sheet}px;
  background-color: ${({ $background }) => $background};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
