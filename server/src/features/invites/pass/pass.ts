import { html, Html } from '../../../platform/pages';
import type { FieldRevision } from '../../forms/fields';
import type { Invitation } from '../invitation';
import { passPath } from '../tokens';

/** An invitation, with the fields that its guest can still answer. */
export type Pass = Invitation & { questions: FieldRevision[] };

export const formPath = (token: string) => `${passPath(token)}/form`;

const STYLE = new Html(`<style>
[hidden] { display: none !important; }
.centered { text-align: center; }
.code { width: min(100%, 21rem, 70vh); margin: 0 auto; border-radius: 10px; overflow: hidden; box-shadow: 0 0 0 1px var(--edge); forced-color-adjust: none; }
.code svg { display: block; }
dl, dd { margin: 0; }
dt { color: var(--muted); font-size: .875rem; }
dd, .wording { white-space: pre-line; }
.notice { padding: .75rem 1rem; border: 1px solid; border-radius: 10px; color: var(--link); }
.notice[role='alert'] { color: var(--danger); }
.field { display: grid; gap: .375rem; }
.tick { display: flex; align-items: center; gap: .75rem; min-height: 2.75rem; }
.tick input { flex: none; width: 1.5rem; min-height: 1.5rem; margin: 0; accent-color: #62c268; }
fieldset { min-width: 0; margin: 0; border: 0; }
fieldset input { background: var(--ground); }
legend { float: left; padding: 0; font-weight: 700; }
.pad { display: grid; grid-template-columns: 1fr auto; align-items: center; }
.pad button { min-height: 2.75rem; padding: 0 .5rem; background: none; color: var(--link); font-size: 1rem; }
.pad svg, .pad p { grid-column: 1 / -1; }
.pad svg { margin-bottom: .5rem; border: 1px dashed var(--edge); border-radius: 10px; background: var(--ground); touch-action: none; cursor: crosshair; }
.pad path { fill: none; stroke: currentColor; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round; }
</style>`);

/** A page in the guest's language and the organisation's name. */
export const guestPage = (pass: Pass, title: string, body: Html) => ({
  language: pass.language,
  sender: pass.organisation,
  title: `${title} · ${pass.organisation}`,
  body: html`${STYLE}${body}`,
});
