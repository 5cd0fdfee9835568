import styled from 'styled-components/native';
import { radius, sizes } from '../../theme/tokens';

interface ProgressBarProps {
  /** The filled fraction; values above 1 fill the bar. */
  ratio: number;
  color: string;
}

/** A decorative bar: the text beside it states the value. */
export default function ProgressBar({ ratio, color }: ProgressBarProps) {
  return (
    <Track aria-hidden>
      {ratio > 0 && (
        <Fill
          style={{
            width: `${Math.min(ratio, 1) * 100}%`,
            backgroundColor: color,
          }}
        />
      )}
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  height: ${sizes.bar}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Fill = styled.View`
  min-width: ${sizes.bar}px;
  height: ${sizes.bar}px;
  border-radius: ${radius.round}px;
`;
