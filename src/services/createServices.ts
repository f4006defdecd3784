import type { Device } from '../types/device';
import type { Services } from '../types/appServices';
import { createDataServices } from './createDataServices';
import { createRunner } from './model/runner';

export function createServices(device: Device): Services {
  const data = createDataServices(device);
  return {
    ...data,
    runner: createRunner(device, data),
    copyText: device.copyText,
    shareText: device.shareSheet.shareText,
    rememberLaunchAppearance: device.rememberLaunchAppearance,
    requestDownload: device.modelSupport.requestDownload,
    warmUp: device.modelSupport.warmUp,
    async modelState() {
      const availability = await device.model.isAvailable();
      return availability === 'off'
        ? ((await device.modelSupport.offReason()) ?? 'unanswered')
        : availability;
    },
  };
}
