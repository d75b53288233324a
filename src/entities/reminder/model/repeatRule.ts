import {z} from 'zod';
import {
  addDays,
  buildLocalDate,
  findWeekdayOnOrAfter,
  getDateParts,
  getDayDifference,
  type LocalDate,
} from '../../../shared/time';

const dayOfMonthSchema = z.int().min(1).max(31);

export const repeatRuleSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('daily')}),
  // Weekday 0 is Sunday.
  z.object({kind: z.literal('weekly'), weekdays: z.array(z.int().min(0).max(6)).min(1)}),
  z.object({kind: z.literal('monthly'), dayOfMonth: dayOfMonthSchema}),
  z.object({
    kind: z.literal('yearly'),
    month: z.int().min(1).max(12),
    dayOfMonth: dayOfMonthSchema,
  }),
  z.object({kind: z.literal('interval'), intervalDays: z.int().min(1).max(365)}),
]);

export type RepeatRule = z.infer<typeof repeatRuleSchema>;

/** Gives equal rules one representation: fixed key order, and sorted, distinct weekdays. */
export function normalizeRepeatRule(rule: RepeatRule): RepeatRule {
  const parsedRule = repeatRuleSchema.parse(rule);
  if (parsedRule.kind !== 'weekly') return parsedRule;
  return {kind: 'weekly', weekdays: [...new Set(parsedRule.weekdays)].sort()};
}

/** Returns the first date of `rule` after `afterDate`. An interval counts from `anchorDate`. */
export function getNextRuleDate(
  rule: RepeatRule,
  anchorDate: LocalDate,
  afterDate: LocalDate,
): LocalDate {
  const {year, month} = getDateParts(afterDate);
  switch (rule.kind) {
    case 'daily':
      return addDays(afterDate, 1);
    case 'weekly':
      return rule.weekdays
        .map(weekday => findWeekdayOnOrAfter(addDays(afterDate, 1), weekday))
        .reduce((earliest, date) => (date < earliest ? date : earliest));
    case 'monthly': {
      const day = rule.dayOfMonth;
      const date = buildLocalDate({year, month, day});
      return date > afterDate ? date : buildLocalDate({year, month: month + 1, day});
    }
    case 'yearly': {
      const monthAndDay = {month: rule.month, day: rule.dayOfMonth};
      const date = buildLocalDate({year, ...monthAndDay});
      return date > afterDate ? date : buildLocalDate({year: year + 1, ...monthAndDay});
    }
    case 'interval': {
      const elapsedCount = Math.floor(getDayDifference(anchorDate, afterDate) / rule.intervalDays);
      return addDays(anchorDate, (elapsedCount + 1) * rule.intervalDays);
    }
  }
}
