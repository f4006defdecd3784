import type { Device, ShareSheet } from './device';
import type { ModelState, ModelSupport } from './model';
import type { RunProgress, RunRequest } from './run';
import type { DataServices } from './services';

export interface RunControls {
  signal: AbortSignal;
  onProgress(progress: RunProgress): void;
}

/** All that the screens can ask for. */
export interface Services
  extends
    DataServices,
    Pick<Device, 'copyText' | 'rememberLaunchAppearance'>,
    Pick<ShareSheet, 'shareText'>,
    Pick<ModelSupport, 'requestDownload'> {
  modelState(): Promise<ModelState>;
  /** Saves the run as done or failed, or discards it when cancelled. */
  generate(request: RunRequest, controls: RunControls): Promise<void>;
}
