import type {RegionalSettings} from '../../../src/shared/platform';

/** `getWeekInfo` is missing from TypeScript's types, and from Firefox. 7 is Sunday. */
type LocaleWithWeekInfo = Intl.Locale & {getWeekInfo?(): {firstDay: number}};

export function readBrowserRegionalSettings(): RegionalSettings {
  // Chromium reports the POSIX locale as `en-US@posix`, which is not a BCP 47 tag.
  const languageTag = navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const {timeZone, hour12} = new Intl.DateTimeFormat(locale, {hour: 'numeric'}).resolvedOptions();
  return {
    languageTag,
    timeZone,
    uses24HourClock: !hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
