import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import * as boardFilter from '../../src/evidence/clips/boardFilter';
import { createMemoryDevice } from '../support/memoryDevice';
import { launch, press } from './appDriver';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws shows its cause, a way back and a way to try again', async () => {
  // React itself reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const fault = jest.spyOn(boardFilter, 'topicsOf').mockImplementation(() => {
    throw new TypeError('No topics');
  });
  await launch();

  await press('Evidence Board');
  expect(await screen.findByText('TypeError: No topics')).toBeTruthy();
  await press('Go back', 'Evidence Board');
  await screen.findByText('This screen stopped working');
  fault.mockRestore();
  await press('Try again');

  expect(await screen.findByText(/No clips yet/)).toBeTruthy();
});

test('settings that fail to read are neither lost nor remembered wrong', async () => {
  const device = createMemoryDevice();
  device.storedValues.set(
    'settings',
    '{"version":1,"appearance":"dark","sampleHidden":true}',
  );
  const getItem = jest
    .spyOn(device.keyValues, 'getItem')
    .mockRejectedValue(new Error('EIO'));
  await launch(device);
  await screen.findByRole('button', { name: 'Try again' });
  expect(device.launchAppearances).toEqual([]);

  getItem.mockRestore();
  await press('Try again');

  await waitFor(() => expect(device.launchAppearances).toEqual(['dark']));
});

test('a file that starts the app is imported and opened', async () => {
  const device = createMemoryDevice();
  device.handOver({ name: 'Letter.txt', content: 'We write about the roof.' });

  render(<App device={device} />);

  expect(await screen.findByRole('heading', { name: 'Letter' })).toBeTruthy();
  expect(device.awakeHolds()).toBe(0);
});
