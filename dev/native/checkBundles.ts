import { bundleProblems } from './bundleContents';
import { buildReleaseBundle } from './releaseBundle';
import { report } from './report';
import { PLATFORMS } from './sources';

// One at a time: each start of Metro empties the style files that NativeWind shares.
for (const platform of PLATFORMS) {
  const bundle = buildReleaseBundle(platform);
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(1);
  report(
    `${platform}: ${bundle.modules.length} modules, ${megabytes} MB of Hermes bytecode`,
    bundleProblems(bundle),
  );
}
