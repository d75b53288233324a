import {replaceEqualDeep} from '@tanstack/react-query';

/** For `memo`. Each read of a window makes new row objects, so values are compared. */
export function areRowPropsEqual<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
