// The floors of src/, top first. A floor imports only from the floors below it.
const floors = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'device',
  'i18n',
  'themes',
  'types',
  'utils',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    ...floors
      .slice(1)
      .map((floor, index) =>
        forbid(
          `${floor}-imports-down`,
          { path: `^src/${floor}/` },
          { path: `^src/(${floors.slice(0, index + 1).join('|')})/` },
        ),
      ),
    forbid(
      'platform-knows-no-feature',
      { path: '^server/src/platform/' },
      { path: '^server/src/features/' },
    ),
    forbid(
      'app-knows-no-server',
      { path: '^(src/|web/|App|index)' },
      { path: '^server/' },
    ),
    forbid(
      'server-knows-no-app',
      { path: '^server/' },
      { path: '^(src|web)/' },
    ),
    forbid('screens-know-no-browser', { path: '^src/' }, { path: '^web/' }),
    forbid(
      'contract-stands-alone',
      { path: '^contract/' },
      { path: '^(src|web|server)/' },
    ),
    forbid(
      'only-the-phone-entry-takes-phone-parts',
      { pathNot: '^(index\\.js|src/device/phone/|test/)' },
      { path: '^src/device/phone/' },
    ),
    forbid(
      'product-takes-no-stand-ins',
      { pathNot: '^(dev|test|bench)/' },
      { path: '^(dev|test|bench)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
