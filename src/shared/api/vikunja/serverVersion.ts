/** A version without a number, such as `dev`, counts as the newest. */
export function isVersionBefore(version: string, major: number, minor: number): boolean {
  const match = /^v?(\d+)\.(\d+)/.exec(version);
  if (!match) return false;
  const actualMajor = Number(match[1]);
  return actualMajor < major || (actualMajor === major && Number(match[2]) < minor);
}

export function getTaskListPath(version: string): string {
  return isVersionBefore(version, 1, 0) ? '/tasks/all' : '/tasks';
}
