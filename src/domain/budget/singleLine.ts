/** Trims `name` and replaces the line breaks that a paste can bring into a wrapping field. */
export function toSingleLine(name: string): string {
  return name.trim().replace(/[\r\n]+/g, ' ');
}
