import { screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { palette } from '../../src/constants/palette';
import { createServices } from '../../src/services/createServices';
import { createMemoryDevice } from '../support/memoryDevice';
import { phone } from '../support/native/phone';
import { choose, launch, press, type } from './appDriver';

const COVERED_TOO = { includeHiddenElements: true };
const searchField = () =>
  screen.getByLabelText('Search titles and text', COVERED_TOO);

const barStyleOf = scheme =>
  scheme === 'dark' ? 'light-content' : 'dark-content';

function checkScheme(scheme) {
  const { ink, inkSecondary, accent } = palette[scheme];
  expect(screen.getByText('Library', COVERED_TOO)).toHaveStyle({
    color: ink.toLowerCase(),
  });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    barStyleOf(scheme),
  );
  expect(searchField().props).toMatchObject({
    keyboardAppearance: scheme,
    cursorColor: accent,
    placeholderTextColor: inkSecondary,
  });
}

const expectScheme = scheme => waitFor(() => checkScheme(scheme));

async function chooseAppearance(name) {
  await choose(name);
  await screen.findByRole('radio', { name, checked: true });
}

const PAIRS = [
  ['Light', 'light', 'light', 'light'],
  ['Light', 'dark', 'light', 'light'],
  ['Dark', 'light', 'dark', 'dark'],
  ['Dark', 'dark', 'dark', 'dark'],
  ['System', 'light', 'light', 'unspecified'],
  ['System', 'dark', 'dark', 'unspecified'],
];

test.each(PAIRS)(
  '%s on a %s phone is %s',
  async (setting, phoneScheme, scheme, request) => {
    await phone.setColorScheme(phoneScheme);
    const device = await launch();
    await press('Settings');
    await chooseAppearance(setting);
    await expectScheme(scheme);
    expect(phone.appearanceRequests().at(-1)).toBe(request);
    expect(device.launchAppearances.at(-1)).toBe(setting.toLowerCase());
  },
);

test('after Dark and then System, a change in the background is followed and nothing typed is lost', async () => {
  await launch();
  await type('Search titles and text', 'half a wo');
  const fieldBefore = searchField();
  await press('Settings');
  await chooseAppearance('Dark');
  await expectScheme('dark');
  await chooseAppearance('System');
  await expectScheme('light');
  await phone.setAppState('background');
  await phone.setColorScheme('dark');
  await phone.setAppState('active');
  await expectScheme('dark');
  expect(
    screen.getByText('Follows your device, which is dark right now.'),
  ).toBeOnTheScreen();
  expect(fieldBefore).toBeOnTheScreen();
  expect(fieldBefore).toHaveDisplayValue('half a wo');
});

test.each([
  ...PAIRS.map(pair => ['iOS', ...pair]),
  ['Android', 'Dark', 'light', 'dark'],
  ['Android', 'Light', 'dark', 'light'],
])(
  'the first screen on %s with %s on a %s phone is %s',
  async (os, setting, phoneScheme, scheme) => {
    const appearance = setting.toLowerCase();
    const device = createMemoryDevice();
    await createServices(device).settings.update({ appearance });
    await phone.setColorScheme(phoneScheme);
    if (os === 'iOS') {
      await phone.startScene(appearance);
    }

    const barStyles = jest.spyOn(StatusBar, 'pushStackEntry').mockClear();
    await launch(device);
    checkScheme(scheme);
    expect(barStyles.mock.calls.map(([props]) => props.barStyle)).toEqual([
      barStyleOf(scheme),
    ]);
  },
);

test('a choice that cannot be stored is reported and taken back', async () => {
  const device = await launch();
  device.keyValues.setItem = () => Promise.reject(new Error('disk full'));
  await press('Settings');
  await choose('Dark');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  await screen.findByRole('radio', { name: 'System', checked: true });
  await expectScheme('light');
});
