/** Returns a rejection handler for work whose failure needs nothing from the user. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed`, error);
}
