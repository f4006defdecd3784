import type { ReleaseBundle } from './releaseBundle';

const NOT_SHIPPED =
  /^(test|dev)\/|^node_modules\/(pdfjs-dist|react-native-web)\//;
/** Finding this one shows that the modules' paths are in the form that is tested. */
const SHIPPED = 'src/services/device/phoneDevice.ts';
/** NativeWind writes each class as a key. Without its styles the app still bundles, unstyled. */
const COMPILED_STYLE = /"bg-ground":\s*\{/;

export function bundleProblems({ code, modules }: ReleaseBundle): string[] {
  return [
    ...modules
      .filter(path => NOT_SHIPPED.test(path))
      .map(path => `holds ${path}`),
    ...(modules.includes(SHIPPED) ? [] : [`lacks ${SHIPPED}`]),
    ...(COMPILED_STYLE.test(code) ? [] : ['lacks its styles']),
  ];
}
