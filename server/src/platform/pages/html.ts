import escapeHtml from 'escape-html';

/** Markup that is already safe to send. */
export class Html {
  constructor(readonly markup: string) {}
}

type Piece = Html | string | number | false | null | undefined | Piece[];

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (Array.isArray(piece)) return piece.map(render).join('');
  return piece || piece === 0 ? escapeHtml(String(piece)) : '';
}

/** A template in which every value is escaped, unless it came from another such template. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]) =>
  new Html(parts.map((part, at) => part + render(pieces[at])).join(''));
