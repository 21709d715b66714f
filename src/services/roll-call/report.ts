import escapeHtml from 'escape-html';

/** A roll call in the reader's words, ready to be laid out. */
export interface Report {
  title: string;
  summary: string;
  facts: { label: string; value: string }[];
  footnote: string;
  sections: {
    title: string;
    people: { name: string; details: string; outcome: string }[];
  }[];
}

export const reportAsText = ({
  title,
  summary,
  facts,
  footnote,
  sections,
}: Report) =>
  [
    [
      title,
      summary,
      ...facts.map(({ label, value }) => `${label}: ${value}`),
      footnote,
    ],
    ...sections.map(section => [
      section.title,
      ...section.people.map(({ name, details, outcome }) =>
        [name, details, outcome].filter(Boolean).join(' – '),
      ),
    ]),
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');

const STYLE = `
  main { color: #000; font: 10pt/1.45 NotoSans-Regular, 'Noto Sans', sans-serif; overflow-wrap: anywhere }
  h1, h2, th { font-family: NotoSans-Bold, 'Noto Sans', sans-serif; font-synthesis: none }
  h1 { margin: 0; font-size: 18pt }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; break-after: avoid }
  p { margin: 2pt 0 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid; border-top: 0.5pt solid #888 }
  th, td { padding: 4pt 8pt 4pt 0; text-align: start; vertical-align: top }`;

const tag = (name: string, text: string) =>
  `<${name}>${escapeHtml(text)}</${name}>`;

const tableOf = ({ title, people }: Report['sections'][number]) => [
  tag('h2', title),
  '<table>',
  ...people.map(
    ({ name, details, outcome }) =>
      `<tr>${tag('th', name)}${tag('td', details)}${tag('td', outcome)}</tr>`,
  ),
  '</table>',
];

export const reportAsHtml = ({
  title,
  summary,
  facts,
  footnote,
  sections,
}: Report) =>
  [
    '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
    tag('title', title),
    `<style>${STYLE}</style><main>`,
    tag('h1', title),
    tag('h2', summary),
    ...facts.map(({ label, value }) => tag('p', `${label}: ${value}`)),
    tag('p', footnote),
    ...sections.flatMap(tableOf),
    '</main>',
  ].join('\n');
