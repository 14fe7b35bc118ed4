// Lints every Kotlin file, tests those that need no Android on the JVM, and compiles the others as far as they go.
import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, delimiter, join, resolve } from 'node:path';
import { ownErrors } from './native/platformErrors';
import { CACHE, ensureTools } from './native/tools';

const PACKAGE = 'expo.modules.systemaudio';
const ANDROID = resolve('modules/system-audio/android');
const PLAIN_FOLDERS = ['records', 'sound', 'core'];

const sourcesOf = (set: string): string => join(ANDROID, 'src', set, 'java', ...PACKAGE.split('.'));

const tools = ensureTools();
const classes = join(CACHE, 'classes');
const classPath = [...tools.libraries, classes].join(delimiter);

/** Tests find their files from the module's Android folder, as they would under Gradle. */
const runJava = (args: string[]): { isOk: boolean; output: string } => {
    const { status, stdout, stderr } = spawnSync(tools.java, args, { cwd: ANDROID, encoding: 'utf8' });
    const output = `${stdout}${stderr}`;
    // The runner's own frames would bury a failure's message.
    process.stdout.write(output.replace(/^\tat (?!expo\.).*\n/gm, ''));
    return { isOk: status === 0, output };
};

const lint = (): boolean => runJava([...tools.ktlint, '--relative', 'src/**/*.kt']).isOk;

const compile = (): boolean => {
    rmSync(classes, { recursive: true, force: true });
    const sources = [...PLAIN_FOLDERS.map((folder) => join(sourcesOf('main'), folder)), sourcesOf('test')];
    const options = ['-Werror', '-no-stdlib', '-cp', tools.libraries.join(delimiter), '-d', classes];
    return runJava([...tools.kotlinc, ...options, ...sources]).isOk;
};

/** A planted typo has to be the one error found, or the check itself has stopped working. */
const checkPlatform = (): boolean => {
    const planted = join(CACHE, 'PlantedTypo.kt');
    writeFileSync(planted, `fun planted(host: ${PACKAGE}.TunerHost) = host.post { it.setEnabeld(true) }`);
    const sources = readdirSync(sourcesOf('main'))
        .filter((name) => !PLAIN_FOLDERS.includes(name))
        .map((name) => join(sourcesOf('main'), name));
    const args = [...tools.kotlinc, '-Xrender-internal-diagnostic-names', '-no-stdlib', '-cp', classPath];
    // The compiler gives whole paths for files outside its working folder.
    const { stderr } = spawnSync(tools.java, [...args, ...sources, planted], { cwd: classes, encoding: 'utf8' });
    const errors = ownErrors(stderr);
    const faults = errors.filter((error) => !error.startsWith(planted));
    if (faults.length === errors.length) faults.push('The planted typo was not found.');
    faults.forEach((fault) => console.log(fault));
    if (faults.length > 0)
        console.log('A new member of an Android or Expo type goes in scripts/native/platformNames.json.');
    return faults.length === 0;
};

const test = (): { passed: number; failed: number } => {
    const suites = readdirSync(sourcesOf('test'))
        .filter((file) => file.endsWith('Test.kt'))
        .map((file) => `${PACKAGE}.${basename(file, '.kt')}`);
    const { output } = runJava(['-cp', classPath, 'org.junit.runner.JUnitCore', ...suites]);
    const summary = /^OK \((\d+) tests?\)/m.exec(output) ?? /^Tests run: (\d+), +Failures: (\d+)/m.exec(output);
    if (!summary) return { passed: 0, failed: 1 };
    const failed = Number(summary[2] ?? 0);
    return { passed: Number(summary[1]) - failed, failed };
};

const isClean = lint();
const isCompiled = compile();
const result = isCompiled ? test() : { passed: 0, failed: 0 };
const failed = result.failed + [isClean, isCompiled && checkPlatform()].filter((isOk) => !isOk).length;
console.log(`${result.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
