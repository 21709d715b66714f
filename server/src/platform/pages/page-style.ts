/** The app's palette and shapes, for the pages that the server draws for people with no account. */
export const PAGE_STYLE = `
:root { color-scheme: light dark; --ground: #fff; --card: #f6f6f6; --input: #f1f1f1; --edge: #c6c6c6; --text: #000; --muted: #626262; --link: #23752b; --danger: #c62020; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #000; --card: #1c1c1c; --input: #222; --edge: #555; --text: #fff; --muted: #adadad; --link: #62c268; --danger: #ff6b6b; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--text); font: 1rem/1.5 'Noto Sans', system-ui, sans-serif; overflow-wrap: anywhere; }
header, main { max-width: 30rem; margin: 0 auto; padding: 1rem; }
header { display: flex; align-items: center; gap: .625rem; padding-bottom: 0; font-weight: 700; }
header img { flex: none; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
h1, h2, p { margin: 0; }
h1 { font-size: 1.5rem; font-weight: 500; line-height: 1.3; }
h2 { font-size: 1.125rem; font-weight: 500; }
a { color: var(--link); }
.muted { color: var(--muted); }
.error { color: var(--danger); font-size: .875rem; }
.card { display: grid; gap: .5rem; padding: 1rem; border-radius: 10px; background: var(--card); }
form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
label { display: grid; gap: .375rem; }
input, select, textarea { min-width: 0; min-height: 3rem; padding: .75rem; border: 2px solid transparent; border-radius: 10px; background: var(--input); color: inherit; font: inherit; }
[type='datetime-local'] { padding-inline: min(.75rem, 4vw); font-size: min(1rem, 5vw); }
[aria-invalid='true'] { border-color: var(--danger); }
button, .button { display: block; width: 100%; min-height: 3.25rem; padding: .75rem 1.25rem; border: 1px solid transparent; border-radius: 2rem; background: #62c268; color: #06210a; font: inherit; font-size: 1.125rem; font-weight: 500; text-align: center; text-decoration: none; cursor: pointer; }
.outline { border-color: var(--edge); background: none; color: inherit; }
.danger { background: var(--danger); color: var(--ground); }
`;
