import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, delimiter, join, resolve } from 'node:path';
import { inScratchDir, run } from '../native/tools';

const READER = 'android/app/src/main/java/com/citelamp/pdf/reader';
const POM = 'dev/pdfbox/pom.xml';
const MAIN = 'dev/pdfbox/Main.kt';

const OUTPUT = resolve('build/pdfbox');
const LIBRARIES = `${OUTPUT}/dependency`;
const CLASSES = `${OUTPUT}/classes`;

/** Short runs gain nothing from the optimising compiler. */
const QUICK_START = ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'];

const readerSources = () =>
  fs.readdirSync(READER).map(name => join(READER, name));

/** Makes a folder anew, unless it was made from these same inputs. */
function makeIfChanged(folder: string, inputs: string[], make: () => void) {
  const hash = createHash('sha256');
  inputs.forEach(path => hash.update(fs.readFileSync(path)));
  const stamp = join(folder, hash.digest('hex'));
  if (!fs.existsSync(stamp)) {
    fs.rmSync(folder, { recursive: true, force: true });
    make();
    fs.writeFileSync(stamp, '');
  }
}

function fetchLibraries() {
  makeIfChanged(LIBRARIES, [POM], () =>
    run('mvn', [
      '--batch-mode',
      '--quiet',
      `--file=${POM}`,
      `-Dmaven.repo.local=${OUTPUT}/maven`,
      'dependency:copy-dependencies',
    ]),
  );
}

const jars = (...names: string[]) =>
  names.map(name => `${LIBRARIES}/${name}.jar`);

function compile(sources: string[], pdfbox: string[], destination: string) {
  const classpath = [...pdfbox, ...jars('kotlin-stdlib', 'json')];
  run('java', [
    ...QUICK_START,
    ...['-classpath', `${LIBRARIES}/*`],
    'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler',
    ...['-Werror', '-no-stdlib', '-no-reflect'],
    ...['-classpath', classpath.join(delimiter)],
    ...['-d', destination],
    ...sources,
  ]);
}

/** Throws unless the reader compiles, unchanged, against the library that the app ships. */
export function compileAgainstAndroidPort(): void {
  fetchLibraries();
  inScratchDir(dir => {
    run('jar', ['xf', `${LIBRARIES}/pdfbox-android.aar`, 'classes.jar'], dir);
    compile(readerSources(), [join(dir, 'classes.jar')], join(dir, 'out'));
  });
}

/**
 * The port needs Android to run, so this builds the reader on Apache's original,
 * which has another package name. Returns the arguments with which `java` starts it.
 */
export function buildDesktopReader(): string[] {
  fetchLibraries();
  makeIfChanged(CLASSES, [POM, MAIN, ...readerSources()], () =>
    inScratchDir(dir => {
      for (const path of readerSources()) {
        const code = fs.readFileSync(path, 'utf8');
        fs.writeFileSync(
          join(dir, basename(path)),
          code.replaceAll('import com.tom_roush.', 'import org.apache.'),
        );
      }
      compile([dir, MAIN], jars('pdfbox', 'fontbox'), CLASSES);
    }),
  );
  return [
    ...QUICK_START,
    '-Djava.awt.headless=true',
    `-Dpdfbox.fontcache=${OUTPUT}`,
    ...['-classpath', [CLASSES, `${LIBRARIES}/*`].join(delimiter)],
    'MainKt',
  ];
}
