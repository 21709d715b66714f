import {
  isCloseBeside,
  type Line,
  lineBelow,
  lineToRight,
} from '../text/layout';

export const says = (line: Line, label: RegExp) => label.test(line.folded);

export interface Found<Value> {
  value: Value;
  line: Line;
}

/** What follows each occurrence of a label in a line. */
function textsAfter(line: Line, label: RegExp, unless?: RegExp): string[] {
  return [...line.folded.matchAll(new RegExp(label, 'g'))]
    .map(match => match.index + match[0].length)
    .filter(end => !unless?.test(line.folded.slice(0, end)))
    .map(end =>
      line.text
        .slice(end)
        .replace(/^ ?\(\w\)/, '')
        // After a slash comes the same label in another language.
        .replace(
          /^[ .]*\/(?: ?(?:NUM[EÉ]RO|NO?)\b)?[^:\d]*?(?=[:\d]|\b\p{Lu}[\p{Lu}\d]|$)/u,
          '',
        ),
    );
}

/** The first value that `read` accepts after a label: in its line, else beside it or below it. */
export function labelled<Value>(
  lines: Line[],
  label: RegExp,
  read: (text: string) => Value | undefined,
  unless?: RegExp,
): Found<Value> | undefined {
  for (const line of lines.filter(each => says(each, label))) {
    const own = textsAfter(line, label, unless).map(text => ({ text, line }));
    const beside = lineToRight(lines, line);
    const below = lineBelow(lines, line);
    // Far to the right stands the next column's value, not this label's.
    const neighbours =
      beside && isCloseBeside(line, beside) ? [beside, below] : [below, beside];
    const others = neighbours.flatMap(other =>
      other && own.length > 0 ? { text: other.text, line: other } : [],
    );
    for (const place of [...own, ...others]) {
      const value = read(place.text.replace(/^[\s:;.,#=)'"-]+/, ''));
      if (value !== undefined) {
        return { value, line: place.line };
      }
    }
  }
  return undefined;
}
