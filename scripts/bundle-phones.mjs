// Builds both release bundles into out/ and checks them. Needs no phone SDK.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import { relative, sep } from 'node:path';
import linking from '../react-native.config.js';

const CLI = 'node_modules/react-native/cli.js';
const HERMES_FOLDER = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER[process.platform]}/hermesc`;
const NOT_FOR_PHONES = ['dev', 'test', 'bench', 'web', 'server'];

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));
const run = (program, ...args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const hasNativeCode = {
  android: name => existsSync(`node_modules/${name}/android/src`),
  ios: name =>
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
};

function refuse(problem, names) {
  if (names.length > 0) {
    console.error(`${problem}:\n  ${names.join('\n  ')}`);
    process.exit(1);
  }
}

/** Returns the path of every file that went in. */
function bundle(platform) {
  const output = `out/${platform}.bundle`;
  run(
    process.execPath,
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=out/${platform}-assets`,
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  );
  run(HERMES, '-O', '-w', '-emit-binary', `-out=out/${platform}.hbc`, output);
  return readJson(`${output}.map`).sources.map(source =>
    relative('.', source).split(sep).join('/'),
  );
}

// A library that only another library depends on is bundled, but not linked.
function unlinkedLibraries(platform, sources, autolinked) {
  const bundled = sources.flatMap(
    source => source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [],
  );
  const declared = Object.keys(readJson('package.json').dependencies).filter(
    name => linking.dependencies[name]?.platforms[platform] !== null,
  );
  return [...new Set([...declared, ...bundled])]
    .filter(name => name !== 'react-native' && hasNativeCode[platform](name))
    .filter(name => !autolinked[name]?.platforms[platform]);
}

mkdirSync('out', { recursive: true });
const { dependencies } = JSON.parse(run(process.execPath, CLI, 'config'));

for (const platform of ['android', 'ios']) {
  const sources = bundle(platform);
  refuse(
    `The ${platform} bundle holds files that are not the app's`,
    sources.filter(source => NOT_FOR_PHONES.includes(source.split('/')[0])),
  );
  refuse(
    `Autolinking misses these on ${platform}`,
    unlinkedLibraries(platform, sources, dependencies),
  );
  const linked = Object.values(dependencies).filter(
    ({ platforms }) => platforms[platform],
  );
  const megabytes = (statSync(`out/${platform}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `out/${platform}.hbc: ${megabytes} MB, ${linked.length} native libraries linked`,
  );
}
