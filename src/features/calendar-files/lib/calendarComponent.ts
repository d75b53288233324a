import ICAL from 'ical.js';

/** A property in jCal form (RFC 7265), which ical.js parses to and serializes from. */
export type CalendarProperty = [
  name: string,
  parameters: Record<string, string | undefined>,
  valueType: string,
  ...values: unknown[],
];

export type CalendarComponent = [
  name: string,
  properties: CalendarProperty[],
  subcomponents: CalendarComponent[],
];

/** Returns null for a malformed block. */
export function parseComponent(block: string): CalendarComponent | null {
  try {
    return ICAL.parse(block) as CalendarComponent;
  } catch {
    return null;
  }
}

/** Leaves repeat rules as text: the notes quote them, and an invalid one fails only itself. */
export function parseTodo(block: string): CalendarComponent | null {
  return parseComponent(block.replace(/^(RRULE|EXRULE)(?:;[^:\n]*)?:/gim, '$1;VALUE=UNKNOWN:'));
}

export function listProperties(component: CalendarComponent, name: string): CalendarProperty[] {
  return component[1].filter(property => property[0] === name);
}

export function findProperty(component: CalendarComponent, name: string) {
  return component[1].find(property => property[0] === name);
}

/** Returns the non-empty values of all properties named `name`. */
export function listTexts(component: CalendarComponent, name: string): string[] {
  return listProperties(component, name)
    .flatMap(property => property.slice(3).map(value => String(value).trim()))
    .filter(Boolean);
}

/** Returns an empty string for a missing property. */
export function getText(component: CalendarComponent, name: string): string {
  return listTexts(component, name)[0] ?? '';
}

/** Returns the properties named `name` as unfolded lines of a calendar file. */
export function formatProperties(component: CalendarComponent, name: string): string[] {
  return listProperties(component, name).map(property =>
    ICAL.stringify.property(property, ICAL.design.icalendar, true).replace(';VALUE=UNKNOWN', ''),
  );
}

/** Returns the signed length of an RFC 5545 duration, or null when `text` is none. */
export function parseDurationMs(text: string): number | null {
  try {
    return ICAL.Duration.fromString(text).toSeconds() * 1000;
  } catch {
    return null;
  }
}
