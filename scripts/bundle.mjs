// Compiles both release bundles as the native builds do, and checks what went into them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const NOT_SHIPPED = ['dev', 'tests', 'server'];
const HERMESC_FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`;

// For Linux, hermesc is published for x86-64 alone.
const EMULATOR = process.platform === 'linux' && process.arch !== 'x64' ? ['qemu-x86_64'] : [];

const run = ([command, ...args]) => execFileSync(command, args, { stdio: 'inherit' });

const straysIn = sourceMap =>
  JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => relative('.', source))
    .filter(source => NOT_SHIPPED.includes(source.split(sep)[0]));

for (const platform of ['ios', 'android']) {
  const folder = `build/${platform}`;
  const script = `${folder}/main.jsbundle`;
  const sourceMap = `${script}.map`;
  const bytecode = `${folder}/main.hbc`;

  mkdirSync(folder, { recursive: true });
  run([
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);

  const strays = straysIn(sourceMap);
  if (strays.length > 0) {
    console.error(`The ${platform} bundle holds files that must not ship:\n${strays.join('\n')}`);
    process.exit(1);
  }

  run([...EMULATOR, HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
