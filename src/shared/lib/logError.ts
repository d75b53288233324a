/** Writes a failure to the device log. Nothing leaves the phone. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
