import { getPossibleDates, readDateSpelling } from '../dateSpellings';

const TIME_OF_DAY =
  /(?:T|\s)(\d\d?)[:h](\d\d)(?::(\d\d)(?:\.(\d{1,3})\d*)?)?\s?(?:([ap])\.?m\.?)?\s?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/i;
const EPOCH_SECONDS = /^\d{10}$/;
const EPOCH_MILLISECONDS = /^\d{13}$/;

/** Returns the time in `text` in the ECMAScript date format. Without a zone it is local time. */
function readTimeOfDay(text: string): string {
  const [
    ,
    hourText = '0',
    minute = '00',
    second = '00',
    millisecond = '',
    meridiem,
    utcName,
    offsetSign,
    offsetHour,
    offsetMinute = '00',
  ] = TIME_OF_DAY.exec(text) ?? [];
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : hourText;
  const zone = offsetHour
    ? `${offsetSign}${offsetHour.padStart(2, '0')}:${offsetMinute}`
    : ((utcName && 'Z') ?? '');
  return `${String(hour).padStart(2, '0')}:${minute}:${second}.${millisecond.padEnd(3, '0')}${zone}`;
}

function readInstant(text: string): number {
  if (EPOCH_SECONDS.test(text)) {
    // A time in the future is more likely a date such as 2024030421.
    const instant = Number(text) * 1000;
    return instant <= Date.now() ? instant : NaN;
  }
  if (EPOCH_MILLISECONDS.test(text)) {
    return Number(text);
  }
  const dates = getPossibleDates(readDateSpelling(text));
  return dates.length === 1
    ? Date.parse(`${dates[0]}T${readTimeOfDay(text)}`)
    : NaN;
}

/** Converts a front matter date to a record timestamp. Returns undefined if it is invalid or ambiguous. */
export function readTimestamp(text: string): string | undefined {
  const instant = readInstant(text);
  return Number.isNaN(instant) ? undefined : new Date(instant).toISOString();
}
