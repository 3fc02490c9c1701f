/** Cannot occur in stored text. No conversion may change it or match across it. */
export const SEPARATOR = '\0';

/** Equivalent to `texts.map(convert)`, in one call: much faster without a JIT. */
export function convertBatch(
  texts: readonly string[],
  convert: (text: string) => string,
): string[] {
  const converted = convert(texts.join(SEPARATOR)).split(SEPARATOR);
  return converted.length === texts.length ? converted : texts.map(convert);
}
