import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a version 4 UUID. Hermes has no `crypto`, and record ids are not secrets. */
export function createId(): string {
  const random = Uint8Array.from({ length: UUID_BYTE_COUNT }, () =>
    Math.floor(Math.random() * 256),
  );
  return createUuid({ random });
}
