import { toIsoDate, type IsoDate } from '../utils/dates';
import type { AppStore } from './types';

export interface CalendarSlice {
  today: IsoDate;
  /** Reads the clock again. Called periodically and on returning to the foreground. */
  refreshToday: () => void;
}

export function createCalendarSlice({ setState }: AppStore): CalendarSlice {
  return {
    today: toIsoDate(new Date()),
    refreshToday: () => setState({ today: toIsoDate(new Date()) }),
  };
}
