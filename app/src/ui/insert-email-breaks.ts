const ZERO_WIDTH_SPACE = '\u200B';

/** Lets each email address in `text` wrap before its `@` and its dots. */
export function insertEmailBreaks(text: string): string {
  return text.replace(/\S+/g, (word) =>
    word.includes('@') ? word.replace(/\b[@.]\b/g, `${ZERO_WIDTH_SPACE}$&`) : word,
  );
}
