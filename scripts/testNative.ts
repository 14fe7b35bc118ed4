// Lints every Kotlin file, then compiles and tests those that need no Android on the JVM.
import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { basename, delimiter, join, resolve } from 'node:path';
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
const result = compile() ? test() : { passed: 0, failed: 1 };
const failed = result.failed + (isClean ? 0 : 1);
console.log(`${result.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
