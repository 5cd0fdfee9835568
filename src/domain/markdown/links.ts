const OPENABLE_URL = /^(https?|mailto|tel):/i;

/** Returns whether the app hands `url` to the system. Other schemes could start any installed app. */
export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL.test(url);
}
