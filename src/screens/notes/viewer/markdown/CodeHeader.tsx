import Copy from 'lucide-react-native/icons/copy';
import styled from 'styled-components/native';
import Button from '../../../../components/controls/Button';
import AppText from '../../../../components/display/AppText';
import { useOverlays } from '../../../../components/overlays/OverlayContext';
import { useServices } from '../../../../context/ServicesContext';
import { spacing } from '../../../../theme/tokens';

interface CodeHeaderProps {
  language: string;
  code: string;
}

export default function CodeHeader({ language, code }: CodeHeaderProps) {
  const { clipboard, haptics } = useServices();
  const { showToast, showErrorToast } = useOverlays();

  async function copyCode() {
    try {
      await clipboard.setText(code);
      haptics.triggerLightImpact();
      showToast('Copied');
    } catch {
      showErrorToast("The code couldn't be copied. Try again.");
    }
  }

  return (
    <Bar>
      <Language variant="code" color="onSurfaceVariant">
        {language || 'code'}
      </Language>
      <Button
        label="Copy"
        icon={Copy}
        variant="text"
        isCompact
        onPress={() => void copyCode()}
      />
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Language = styled(AppText)`
  flex-shrink: 1;
  margin-left: ${spacing.lg}px;
`;
