// Builds the Metro release bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_OS[process.platform],
);
const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

function assertOnlyProductSources(sourceMapPath) {
  const forbiddenSources = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map((source) => path.relative(ROOT_DIRECTORY, source))
    .filter((source) => /^(dev|test|bench|server)[\\/]/.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists non-app sources: ${forbiddenSources.join(', ')}`);
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  const options = {
    platform,
    dev: false,
    minify: true,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  execFileSync(
    process.execPath,
    [cliPath, 'bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`)],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertOnlyProductSources(`${bundlePath}.map`);
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform}: not compiled, because hermesc has no build for Linux on ${process.arch}`,
    );
  } else {
    execFileSync(
      hermescPath,
      ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
      { stdio: 'inherit' },
    );
  }
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of JavaScript`);
}
