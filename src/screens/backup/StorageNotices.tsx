import type { PropsWithChildren } from 'react';

export default function StorageNotices({ children }: PropsWithChildren) {
  return children;
}
