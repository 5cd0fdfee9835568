/** Receives the completed share of a task, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}
