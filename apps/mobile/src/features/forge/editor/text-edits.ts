export interface Selection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  cursorIndex: number;
}

/** A whole name with its bracket, an operator with its spaces, or one character. */
const LAST_KEY_PATTERN = /(?:[a-z]+\(?|(?<=[\w.)]) [-+−*×/÷]|.)$/iu;

export function insertText(text: string, { start, end }: Selection, insertion: string): TextEdit {
  const before = text.slice(0, start);
  // An operator that follows no value is a sign, which takes no spaces.
  const isSign = /^ [+−] $/.test(insertion) && !/[\w.)]\s*$/.test(before);
  const head = before + (isSign ? insertion.trim() : insertion);
  return { text: head + text.slice(end), cursorIndex: head.length };
}

/** Deletes the selection, or else what one key would have inserted before the cursor. */
export function deleteBackward(text: string, { start, end }: Selection): TextEdit {
  const before = text.slice(0, start);
  const head = start === end ? before.trimEnd().replace(LAST_KEY_PATTERN, '') : before;
  return { text: head + text.slice(end), cursorIndex: head.length };
}
