import { readFileSync } from 'node:fs';
import { extname, relative } from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import type { Source } from './sources';

const POD = 'ios/CitelampNative';

/** The paths that the app's target compiles, and those that it copies into the app. */
export function appTargetFiles(): Record<'sources' | 'resources', string[]> {
  const project = XcodeProject.open('ios/Citelamp.xcodeproj/project.pbxproj');
  const target = project.rootObject.getMainAppTarget('ios');
  const [sources, resources] = [
    target?.getSourcesBuildPhase(),
    target?.getResourcesBuildPhase(),
  ].map(phase =>
    (phase?.props.files ?? []).flatMap(({ props: { fileRef } }) =>
      PBXFileReference.is(fileRef) ? relative('.', fileRef.getRealPath()) : [],
    ),
  );
  return { sources, resources };
}

function podExtensions(): string[] {
  const podfile = readFileSync('ios/Podfile', 'utf8');
  const podspec = readFileSync(`${POD}/CitelampNative.podspec`, 'utf8');
  const extensions = podspec.match(/source_files = '\*\*\/\*\.\{(.*)\}'/)?.[1];
  return extensions && /^ *pod 'CitelampNative'/m.test(podfile)
    ? extensions.split(',')
    : [];
}

export function iosBuildProblems(sources: Source[]): string[] {
  const onDisk = sources
    .map(({ path }) => path)
    .filter(path => path.startsWith('ios/'));
  const inTarget = appTargetFiles().sources;
  const extensions = podExtensions();
  const isInPod = (path: string) =>
    path.startsWith(`${POD}/`) && extensions.includes(extname(path).slice(1));
  return [
    ...onDisk
      .filter(path => !inTarget.includes(path) && !isInPod(path))
      .map(path => `${path} is in neither the app's target nor its pod`),
    ...inTarget
      .filter(path => !onDisk.includes(path))
      .map(path => `${path} is in the app's target but does not exist`),
  ];
}
