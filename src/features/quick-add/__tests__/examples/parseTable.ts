/** Reads rows of the form "line => summary". */
export const parseTable = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(row => row.trim().split(' => '));
