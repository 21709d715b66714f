export interface Property {
  name: string;
  /** In capitals, as written: "TYPE=WORK;PREF". */
  parameters: string;
  /** With its backslash escapes still in place. */
  value: string;
}

/** Splits at each separator that no backslash escapes. */
export function splitUnescaped(text: string, separators: string): string[] {
  const parts = [''];
  for (const piece of text.match(/\\?[^]/g) ?? []) {
    if (separators.includes(piece)) {
      parts.push('');
    } else {
      parts[parts.length - 1] += piece;
    }
  }
  return parts;
}

export const unescaped = (text = '') =>
  text
    .replace(/\\([^])/g, (_, escaped: string) =>
      /n/i.test(escaped) ? ' ' : escaped,
    )
    .trim();

function decodeQuotedPrintable(text: string): string {
  return text.replace(/(?:=[\dA-F]{2})+/gi, bytes => {
    try {
      return decodeURIComponent(bytes.replaceAll('=', '%'));
    } catch {
      // Bytes that are not UTF-8 come from older address books, which write Latin-1.
      return bytes.replace(/[=](..)/g, (_, hex: string) =>
        String.fromCharCode(parseInt(hex, 16)),
      );
    }
  });
}

function toProperty(entry: string): Property[] {
  const [, name, written = '', value = ''] =
    /^\s*(?:[\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^:"])*)?:([^]*)/.exec(entry) ?? [];
  if (!name || !value.trim()) {
    return [];
  }
  const parameters = written.toUpperCase();
  return [
    {
      name: name.toUpperCase(),
      parameters,
      value: parameters.includes('QUOTED-PRINTABLE')
        ? decodeQuotedPrintable(value)
        : value,
    },
  ];
}

export function vCardProperties(body: string): Property[] {
  const entries: string[] = [];
  for (const line of body.split(/\r\n|\r|\n/)) {
    const last = entries[entries.length - 1];
    if (last?.endsWith('=') && /^[^:]*QUOTED-PRINTABLE/i.test(last)) {
      entries[entries.length - 1] =
        last.slice(0, -1) + line.replace(/^\s+(?==)/, '');
    } else if (last && /^[ \t]/.test(line)) {
      entries[entries.length - 1] = last + line.slice(1);
    } else {
      entries.push(line);
    }
  }
  return entries.flatMap(toProperty);
}

export const meCardProperties = (body: string) =>
  splitUnescaped(body, ';\r\n').flatMap(toProperty);
