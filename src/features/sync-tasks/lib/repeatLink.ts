import {Parser} from 'htmlparser2';
import {z} from 'zod';
import {normalizeRepeatRule, repeatRuleSchema, type RepeatRule} from '../../../entities/reminder';
import {escapeHtml} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import type {LocalDate, LocalTime} from '../../../shared/time';

/** The part of a repeat that the server's fields cannot hold. docs/sync.md gives the format. */
export interface RepeatLink {
  repeatRule: RepeatRule;
  /** The due date as it was last set on a phone. */
  date: LocalDate;
  time: LocalTime | null;
  timeZone: string;
}

interface DescriptionParts {
  notesHtml: string;
  /** The link's paragraph, or an empty string. */
  linkHtml: string;
  /** Null also when the link is damaged or has an unknown version. */
  link: RepeatLink | null;
}

const HREF_PREFIX = '#bitbell-repeat/';
const HREF_PATTERN =
  /^#bitbell-repeat\/1\/([a-z]+)((?:\.\d+)*)\/([1-8][\d-]+)(?:T([\d:]+))?\/([\w/+-]+)$/;

const linkSchema = z.object({
  repeatRule: repeatRuleSchema.transform(normalizeRepeatRule),
  date: z.iso.date(),
  time: z.iso.time({precision: -1}).nullable(),
  timeZone: z.string(),
});

function describeRule(rule: RepeatRule): {parameters: number[]; label: string} {
  const text = strings.taskText;
  switch (rule.kind) {
    case 'daily':
      return {parameters: [], label: text.daily};
    case 'weekly':
      return {
        parameters: rule.weekdays,
        label: rule.weekdays.map(weekday => text.weekdays[weekday]).join(', '),
      };
    case 'monthly':
      return {parameters: [rule.dayOfMonth], label: text.monthly(rule.dayOfMonth)};
    case 'yearly':
      return {
        parameters: [rule.dayOfMonth, rule.month],
        label: text.yearly(rule.dayOfMonth, text.months[rule.month - 1] ?? ''),
      };
    case 'interval':
      return {parameters: [rule.intervalDays], label: text.everyDays(rule.intervalDays)};
  }
}

function formatLabel({repeatRule, time}: RepeatLink): string {
  return strings.taskText.repeats(describeRule(repeatRule).label, time);
}

export function buildLinkHtml(link: RepeatLink): string {
  const {repeatRule, date, time, timeZone} = link;
  const rule = [repeatRule.kind, ...describeRule(repeatRule).parameters].join('.');
  const href = `${HREF_PREFIX}1/${rule}/${date}${time === null ? '' : `T${time}`}/${timeZone}`;
  return `<p><a href="${href}">${formatLabel(link)}</a></p>`;
}

function parseHref(href: string): RepeatLink | null {
  const [, kind, parameters = '', date, time = null, timeZone] = HREF_PATTERN.exec(href) ?? [];
  const numbers = parameters.split('.').slice(1).map(Number);
  const [first, second] = numbers;
  // The schema keeps only the properties that belong to `kind`.
  const repeatRule = {
    kind,
    weekdays: numbers,
    dayOfMonth: first,
    month: second,
    intervalDays: first,
  };
  return linkSchema.safeParse({repeatRule, date, time, timeZone}).data ?? null;
}

interface Anchor {
  href: string;
  text: string;
  startIndex: number;
  endIndex: number;
}

function findLinkAnchor(html: string): Anchor | null {
  let openAnchor: Anchor | null = null;
  let lastAnchor: Anchor | null = null;
  const parser: Parser = new Parser({
    onopentag(tagName, {href}) {
      if (tagName !== 'a' || !href?.startsWith(HREF_PREFIX)) return;
      openAnchor = {href, text: '', startIndex: parser.startIndex, endIndex: html.length};
    },
    ontext(text) {
      if (openAnchor) openAnchor.text += text;
    },
    onclosetag(tagName, isImplied) {
      if (tagName !== 'a' || !openAnchor) return;
      if (!isImplied) lastAnchor = {...openAnchor, endIndex: parser.endIndex + 1};
      openAnchor = null;
    },
  });
  parser.end(html);
  return lastAnchor;
}

/** Separates the repeat link from the notes, wherever the web editor has left it. */
export function splitDescription(description: string): DescriptionParts {
  const anchor = description.includes(HREF_PREFIX) ? findLinkAnchor(description) : null;
  if (anchor === null) return {notesHtml: description, linkHtml: '', link: null};

  const link = parseHref(anchor.href);
  const anchorHtml = description.slice(anchor.startIndex, anchor.endIndex);
  const linkHtml = link ? buildLinkHtml(link) : `<p>${anchorHtml}</p>`;
  // Typing at the end of the description extends the link's text. Those words are notes.
  const label = link && formatLabel(link);
  const typedText = label && anchor.text.startsWith(label) ? anchor.text.slice(label.length) : '';

  const before = description.slice(0, anchor.startIndex);
  const after = escapeHtml(typedText.trimStart()) + description.slice(anchor.endIndex);
  const isWholeParagraph = before.endsWith('<p>') && after.startsWith('</p>');
  const notesHtml = isWholeParagraph
    ? before.slice(0, -'<p>'.length) + after.slice('</p>'.length)
    : before + after;
  return {notesHtml, linkHtml, link};
}
