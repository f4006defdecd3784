import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { inScratchDir, reactNative } from './tools';

/** What React Native's generator declares for one of the app's modules. */
export interface GeneratedModule {
  name: string;
  /** Such as `cancel(String requestId)`. */
  javaMethods: string[];
  /** Such as `- (void)cancel:(NSString *)requestId`. None for a module that iOS lacks. */
  objcMethods: string[];
  /** The class that iOS is told to load. */
  iosProvider: string | undefined;
}

const IOS = 'build/generated/ios/ReactCodegen';
/** Outside Gradle, the generator ignores the app's `javaPackageName`. */
const ANDROID =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

function readModule(output: string, name: string): GeneratedModule {
  const read = (path: string) => readFileSync(join(output, path), 'utf8');
  const java = read(`${ANDROID}/${name}Spec.java`);
  const header = read(`${IOS}/CitelampSpecs/CitelampSpecs.h`);
  const providers = read(`${IOS}/RCTModuleProviders.mm`);
  const protocol = header.match(`@protocol ${name}Spec [^]*?@end`)?.[0];
  return {
    name,
    javaMethods: java.match(/(?<=public abstract \S+ )\w+\(.*\)/g) ?? [],
    objcMethods: protocol?.match(/^- [^;]+/gm) ?? [],
    iosProvider: providers.match(`@"${name}": @"(\\w+)"`)?.[1],
  };
}

export function runCodegen(): GeneratedModule[] {
  return inScratchDir(output => {
    reactNative(['codegen', '--platform', 'all', '--outputPath', output]);
    return readdirSync('specs')
      .filter(file => file.startsWith('Native'))
      .map(file => readModule(output, basename(file, '.ts')));
  });
}
