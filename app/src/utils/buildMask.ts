/** In `pattern`, `#` stands for a digit and every other character for itself. */
export function buildMask(pattern: string): (string | RegExp)[] {
  return [...pattern].map((character) =>
    character === '#' ? /\d/ : character
  );
}
