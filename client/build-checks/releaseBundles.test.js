import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {
  CLIENT_DIRECTORY,
  resolveModule,
  runProgram,
  runReactNative,
} from './reactNativeCli.js';

const REPOSITORY_DIRECTORY = path.dirname(CLIENT_DIRECTORY);
const SENTRY_DSN = 'https://key@localhost/1';
const HERMESC_PATH = path.join(
  path.dirname(resolveModule('hermes-compiler/package.json')),
  'hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

const PRODUCTION_SOURCE_PATTERN =
  /^(client\/(index\.js$|app\.json$|src\/|node_modules\/)|protocol\/src\/|node_modules\/)/;
const FOREIGN_RUNTIME_PATTERN =
  /node_modules\/(react-native-web|react-dom|ws|xmlhttprequest-ssl)\/|\.(node|web)\.[jt]sx?$/;

// Node and Chromium have these and Hermes does not, so no other test fails on their use.
const MISSING_IN_HERMES_PATTERN =
  /\.toSorted\(|\b(Object|Map)\.groupBy\b|\bArray\.fromAsync\b|\b(structuredClone|TextDecoder|FinalizationRegistry)\b|\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]|\.(keys|values|entries)\(\)\s*\.(?!next\b)\w/;

const hermescSkipReason =
  process.platform === 'linux' &&
  process.arch !== 'x64' &&
  `hermes-compiler has no Linux binary for ${process.arch}`;

function defineBundleTests(platform) {
  describe(`the ${platform} release bundle`, () => {
    let outputDirectory;
    let bundlePath;
    /** Relative to the repository, without Metro's virtual modules. */
    let sourcePaths;
    let sourceMap;

    before(async () => {
      outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuedial-bundle-'));
      bundlePath = path.join(outputDirectory, 'index.bundle');
      const sourceMapPath = `${bundlePath}.map`;
      // Gradle and Xcode also leave a bundle for Hermes unminified.
      await runReactNative(
        [
          'bundle',
          `--platform=${platform}`,
          '--entry-file=index.js',
          '--dev=false',
          '--minify=false',
          '--max-workers=1',
          `--bundle-output=${bundlePath}`,
          `--sourcemap-output=${sourceMapPath}`,
        ],
        {SENTRY_DSN},
      );
      sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8'));
      sourcePaths = sourceMap.sources
        .filter(source => path.isAbsolute(source))
        .map(source =>
          path.relative(REPOSITORY_DIRECTORY, source).replaceAll(path.sep, '/'),
        );
    });

    after(() => rm(outputDirectory, {recursive: true}));

    test('holds nothing from dev/ or any other directory outside the app', () => {
      assert.ok(sourcePaths.includes('client/src/App.jsx'));
      assert.deepEqual(
        sourcePaths.filter(source => !PRODUCTION_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    test('holds the adapters of its platform and no Node or browser variant of a library', () => {
      assert.ok(
        sourcePaths.includes(`client/src/platform/audioSession.${platform}.js`),
      );
      assert.deepEqual(
        sourcePaths.filter(source => FOREIGN_RUNTIME_PATTERN.test(source)),
        [],
      );
    });

    test('holds the SENTRY_DSN of its build', async () => {
      assert.ok((await readFile(bundlePath, 'utf8')).includes(SENTRY_DSN));
    });

    test('has no source of ours that uses a built-in missing in Hermes', () => {
      const {sources, sourcesContent} = sourceMap;
      const incompatibleSources = sources.filter(
        (source, index) =>
          !source.includes('node_modules') &&
          MISSING_IN_HERMES_PATTERN.test(sourcesContent[index]),
      );
      assert.deepEqual(incompatibleSources, []);
    });

    test('compiles with Hermes', {skip: hermescSkipReason}, async () => {
      const bytecodePath = `${bundlePath}.hbc`;
      await runProgram(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);
      assert.ok((await stat(bytecodePath)).size > 0);
    });
  });
}

describe('release bundles', {concurrency: true}, () => {
  ['android', 'ios'].forEach(defineBundleTests);
});
