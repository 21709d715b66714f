import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@react-navigation/native';
import type { Role } from '@anteroom/contract';
import { i18n, languages, setLanguage } from '../../src/i18n';
import { searchTopics, topicsFor } from '../../src/i18n/guides';
import { guides as bn } from '../../src/i18n/guides/bn';
import { guides as en } from '../../src/i18n/guides/en';
import { guides as es } from '../../src/i18n/guides/es';
import { guides as hi } from '../../src/i18n/guides/hi';
import { GuideMarkdown } from '../../src/screens/help/GuideMarkdown';
import { themes } from '../../src/themes';

const translations = { en, es, hi, bn };

const sourcesOf = (guides: typeof en) =>
  Object.values(guides).flatMap(guide => Object.entries<string>(guide));

const keysIn = (source: string) => source.match(/(?<=\$t\()[^)]+/g) ?? [];

/** Each topic's headings, steps and bullets, and the texts that it names. */
const shapeOf = (guides: typeof en) =>
  sourcesOf(guides).map(([id, source]) => ({
    id,
    outline: source.match(/^(#+|-|\d+\.) /gm),
    keys: new Set(keysIn(source)),
  }));

afterEach(() => setLanguage('en'));

test.each(Object.entries({ es, hi, bn }))(
  '%s has every topic, with the same steps and the same buttons',
  (_language, guides) => {
    expect(shapeOf(guides)).toEqual(shapeOf(en));
  },
);

describe.each(languages)('in %s', language => {
  beforeEach(() => setLanguage(language));

  test('every button and screen that a guide names is a text of the app', () => {
    const keys = sourcesOf(translations[language]).flatMap(([, source]) =>
      keysIn(source),
    );
    const textOf = (key: string): unknown =>
      i18n.getResource(language, 'translation', key);
    expect(keys).toContain('desk.walkIn.submit');
    expect(keys.filter(key => typeof textOf(key) !== 'string')).toEqual([]);
  });

  test('the guides are drawn with no markup or blank left over', () => {
    const source = topicsFor('admin', language)
      .map(({ body }) => body)
      .join('\n\n');
    render(
      <ThemeProvider value={themes.dark}>
        <GuideMarkdown source={source} />
      </ThemeProvider>,
    );
    expect(screen.getByText(i18n.t('desk.walkIn.submit'))).toBeOnTheScreen();
    expect(screen.queryAllByText(/[*#{]|\$t/)).toHaveLength(0);
  });
});

test.each<[Role, string[]]>([
  ['admin', ['admin', 'security', 'receptionist', 'host', 'everyone']],
  ['receptionist', ['receptionist', 'host', 'everyone']],
  ['host', ['host', 'everyone']],
])('the %s reads the guides for that role, its own first', (role, guides) => {
  const shown = topicsFor(role, 'en').map(({ guide }) => guide);
  expect([...new Set(shown)]).toEqual(guides);
});

test('a search puts titles first, then quotes the sentence that matched', () => {
  const found = searchTopics(topicsFor('receptionist', 'en'), 'BADGE');
  expect(found.map(({ id, excerpt }) => [id, excerpt])).toEqual([
    ['badges', undefined],
    [
      'checkout',
      'Choose Scan QR, scan their badge or invitation, and confirm.',
    ],
  ]);
});

test('a search needs no accents', async () => {
  await setLanguage('es');
  const [best] = searchTopics(topicsFor('host', 'es'), 'evacuacion');
  expect(best?.id).toBe('roll-call');
});
