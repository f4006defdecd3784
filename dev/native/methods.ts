import type { GeneratedModule } from './codegen';
import { holds, moduleSources } from './sources';
import type { Source } from './sources';

function kotlinOverride(javaMethod: string): string {
  const method = javaMethod.replace(
    /(\w)(\w*) (\w+)/g,
    (_, initial, rest, name) => `${name}: ${initial.toUpperCase()}${rest}`,
  );
  return `override fun ${method}`;
}

function swiftExport(objcMethod: string): string {
  const selector = objcMethod
    .replace(/^- \(.*?\)/, '')
    .replace(/\(.*?\)\w+\s*/g, '');
  return `@objc(${selector})`;
}

function lacking(where: string, sources: Source[], wanted: string[]): string[] {
  return wanted
    .filter(code => !holds(sources, code))
    .map(code => `${where} lacks ${code.replace(/\s+/g, ' ')}`);
}

function androidProblems(
  { name, javaMethods }: GeneratedModule,
  sources: Source[],
) {
  const where = `${name} on android`;
  return [
    ...lacking(
      where,
      moduleSources(sources, name, 'android'),
      javaMethods.map(kotlinOverride),
    ),
    ...lacking(where, sources, [
      `${name}Spec.NAME to`,
      'add(CitelampPackage())',
    ]),
  ];
}

function iosProblems(
  { name, objcMethods, iosProvider }: GeneratedModule,
  sources: Source[],
) {
  if (name.endsWith('Android')) {
    return [];
  }
  if (!iosProvider) {
    return [`${name} is not under modulesProvider in package.json`];
  }
  return lacking(`${name} on ios`, moduleSources(sources, name, 'ios'), [
    `@implementation ${iosProvider}`,
    ...objcMethods.map(method => `${method} {`),
    ...objcMethods.map(swiftExport),
  ]);
}

/** Each module is registered on each platform, with every method exactly as generated. */
export function methodProblems(
  modules: GeneratedModule[],
  sources: Source[],
): string[] {
  return modules.flatMap(module => [
    ...androidProblems(module, sources),
    ...iosProblems(module, sources),
  ]);
}
