import { useMemo, type PropsWithChildren } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppStore } from '../../context/StoreContext';
import RestoreProgressOverlay from './RestoreProgressOverlay';
import StorageBanner from './StorageBanner';
import { useStorageNotice } from './useStorageNotice';
import { useWriteRetry } from './useWriteRetry';

/** Shows storage problems in a banner above `children`, and a restore's progress over them. */
export default function StorageNotices({ children }: PropsWithChildren) {
  useWriteRetry();
  const notice = useStorageNotice();
  const restoreProgress = useAppStore(state => state.restoreProgress);
  const insets = useSafeAreaInsets();
  const hasBanner = notice !== undefined;
  // The banner takes up the top inset.
  const remainingInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [insets, hasBanner],
  );

  return (
    <>
      <Content collapsable={false} aria-hidden={restoreProgress !== null}>
        {notice && <StorageBanner {...notice} />}
        <SafeAreaInsetsContext value={remainingInsets}>
          {children}
        </SafeAreaInsetsContext>
      </Content>
      {restoreProgress && <RestoreProgressOverlay {...restoreProgress} />}
    </>
  );
}

const Content = styled.View`
  flex: 1;
`;
