/** A single line break, unless it follows the end of a sentence or of a heading. */
const WRAPPED_LINE_PATTERN = /([^\s.!]) *\n *(?=[^\s*])/g;
const COLUMN_GAP_PATTERN = /\w {3,}\w/;

/** Products are wrapped at 69 columns, which is wider than a phone. The words are unchanged. */
export function unwrapProductText(text: string): string {
  return text
    .split(/\n{2,}/)
    .map((paragraph) =>
      // A watch lists its counties in columns.
      COLUMN_GAP_PATTERN.test(paragraph)
        ? paragraph.trim().replace(/\s{2,}|\n/g, ', ')
        : paragraph.replace(WRAPPED_LINE_PATTERN, '$1 '),
    )
    .join('\n\n');
}
