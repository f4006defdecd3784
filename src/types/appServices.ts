import type { Device, ShareSheet } from './device';
import type { ModelState, ModelSupport } from './model';
import type { Runner } from './runner';
import type { DataServices } from './services';

/** All that the screens can ask for. */
export interface Services
  extends
    DataServices,
    Pick<Device, 'copyText' | 'rememberLaunchAppearance'>,
    Pick<ShareSheet, 'shareText'>,
    Pick<ModelSupport, 'requestDownload' | 'warmUp'> {
  modelState(): Promise<ModelState>;
  runner: Runner;
}
