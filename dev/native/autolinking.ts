import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { PLATFORMS } from './sources';
import type { Platform } from './sources';
import { reactNative } from './tools';

type PerPlatform = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PerPlatform;
  dependencies: Record<string, { platforms: PerPlatform } | undefined>;
}

function isNativeLibrary(name: string): boolean {
  const files = readdirSync(`node_modules/${name}`);
  return (
    name !== 'react-native' && files.some(file => file.endsWith('.podspec'))
  );
}

/** Gradle and CocoaPods link what `react-native config` lists. */
export function autolinkingProblems(): string[] {
  const config: CliConfig = JSON.parse(reactNative(['config']));
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);
  return PLATFORMS.flatMap(platform =>
    config.project[platform]
      ? libraries
          .filter(name => !config.dependencies[name]?.platforms[platform])
          .map(name => `${name} is not linked on ${platform}`)
      : [`The ${platform} project was not found`],
  );
}
