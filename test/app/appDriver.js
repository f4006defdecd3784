import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import { createMemoryDevice } from '../support/memoryDevice';

configure({ asyncUtilTimeout: 20_000 });

// Storage, the model and the lists update on their own timers, and the tests wait for what shows.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function launch(device = createMemoryDevice()) {
  render(<App device={device} />);
  await screen.findByText('Stored only on this device');
  return device;
}

async function touch(role, name) {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(matches.at(-1));
}

export async function press(...names) {
  for (const name of names) {
    await touch('button', name);
  }
}

export const choose = name => touch('radio', name);

export async function type(label, value) {
  fireEvent.changeText(await screen.findByLabelText(label), value);
}

/** As a screen reader does. Gestures cannot be played here. */
export async function actOnDocument(actionName) {
  fireEvent(await screen.findByTestId('document'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
