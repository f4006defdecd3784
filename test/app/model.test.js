import { screen, waitFor } from '@testing-library/react-native';
import { createNativeModel } from '../../src/services/model/nativeModel';
import { GEMINI_NANO } from '../../src/services/model/phoneModels';
import { createFakeBridge, nativeRejection } from '../support/fakeModels';
import { createMemoryDevice } from '../support/memoryDevice';
import { launch, press } from './appDriver';

const launchWith = bridge =>
  launch(createMemoryDevice(createNativeModel(bridge, GEMINI_NANO)));

test('a status call that fails offers to check again, until the model answers', async () => {
  const bridge = createFakeBridge();
  bridge.status.mockRejectedValue(nativeRejection('failed'));
  await launchWith(bridge);
  await press('Settings', 'Check again');
  expect(await screen.findByText(/Still no answer/)).toBeOnTheScreen();
  expect(screen.queryByText(/not supported/i)).toBeNull();

  bridge.status.mockResolvedValue('available');
  await press('Check again');
  expect(await screen.findByText('Available')).toBeOnTheScreen();
  expect(screen.queryByText('Check again')).toBeNull();
});

test('the model is loaded when a document opens, and not before', async () => {
  const bridge = createFakeBridge();
  await launchWith(bridge);
  expect(bridge.warmUp).not.toHaveBeenCalled();
  await press('Open sample');
  await waitFor(() => expect(bridge.warmUp).toHaveBeenCalledTimes(1));
});
