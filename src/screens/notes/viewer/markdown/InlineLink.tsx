import type { PropsWithChildren } from 'react';
import { Linking, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useOverlays } from '../../../../components/overlays/OverlayContext';

export default function InlineLink({
  url,
  children,
}: PropsWithChildren<{ url: string }>) {
  const { colors } = useTheme();
  const { showErrorToast } = useOverlays();

  function openLink() {
    Linking.openURL(url).catch(() =>
      showErrorToast('No app on this phone can open that link.'),
    );
  }

  return (
    <Text
      role="link"
      onPress={openLink}
      style={{ color: colors.primary, textDecorationLine: 'underline' }}
    >
      {children}
    </Text>
  );
}
