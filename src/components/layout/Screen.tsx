import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes } from '../../theme/tokens';
import Backdrop from './Backdrop';

/** The backdrop and a centred column inside the top and side insets. Content scrolls under the bottom inset. */
export default function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Window>
      <Backdrop />
      <SafeArea
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <Column>{children}</Column>
      </SafeArea>
    </Window>
  );
}

const Window = styled.View`
  flex: 1;
`;

const SafeArea = styled.View`
  flex: 1;
  align-items: center;
`;

const Column = styled.View`
  flex: 1;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
`;
