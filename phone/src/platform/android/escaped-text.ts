/** The result of Kotlin's `escapeText`. Expo would take some unescaped strings for a buffer handle. */
export type EscapedText = `'${string}`;

export function unescapeText(text: EscapedText): string {
  return text.slice(1);
}
