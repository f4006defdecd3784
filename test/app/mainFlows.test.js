import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemoryDevice } from '../support/memoryDevice';
import { phone } from '../support/native/phone';
import { createStandInModel } from '../support/standInModel';
import { actOnDocument, choose, launch, press, type } from './appDriver';

const REPORT = {
  name: 'Bridge report.pdf',
  pages: [
    'The bridge was inspected in April.',
    'Two cables show deep rust and must be replaced. The other cables are sound.',
  ],
};
const QUOTE = 'Two cables show deep rust';
const SOUND = {
  quote: 'The other cables are sound',
  claim: 'The other cables are sound.',
};
const CLAIM = 'Two cables show deep rust.';
const REPLY = JSON.stringify({ quote: QUOTE, claim: CLAIM });

async function importReport(standIn) {
  const device = await launch(createMemoryDevice(createStandInModel(standIn)));
  device.queuePick(REPORT);
  await press('Import');
  await screen.findByText('Page 2');
  return device;
}

test('a PDF is summarized, followed to its words, and found after a relaunch', async () => {
  const device = await importReport({ replies: [REPLY] });
  await press('Summarize', 'Citation 1, p. 2');
  expect(await screen.findByTestId('highlight')).toHaveTextContent(QUOTE);
  await press('Back to summary', 'Copy', 'Share');
  await screen.findByText('Copied');
  expect(device.copied).toEqual([expect.stringContaining(`**${QUOTE}**`)]);
  expect(device.sharedTexts).toEqual(device.copied);

  screen.unmount();
  await launch(device);
  expect(await screen.findByText(CLAIM)).toBeOnTheScreen();
  await actOnDocument('activate');
  await press('Summarize');
  expect(await screen.findByTestId('excerpt')).toHaveTextContent(QUOTE);
});

test('a screen reader hears each claim arrive, and whether it is unfolded', async () => {
  const speak = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );
  await importReport({ replies: [`${REPLY}\n${JSON.stringify(SOUND)}`] });
  speak.mockClear();
  await press('Summarize');
  await waitFor(() =>
    expect(speak.mock.calls.slice(-4)).toEqual(
      [
        CLAIM,
        SOUND.claim,
        `In the document's words, ${REPORT.pages[0]}`,
        'Summary ready, 3 citations',
      ].map(words => [expect.stringContaining(words), { queue: true }]),
    ),
  );
  const second = { name: /other cables are sound\.$/ };
  expect(screen.getByRole('button', { name: CLAIM })).toBeExpanded();
  expect(screen.getByRole('button', second)).toBeCollapsed();
  await press(second.name);
  expect(
    await screen.findByRole('button', { ...second, expanded: true }),
  ).toBeOnTheScreen();
});

test('a question is answered with its context, and kept in History', async () => {
  await importReport({ replies: [REPLY] });
  await press('Ask');
  await type('Question', 'Which cables have rust?');
  await press('Ask the model', 'Context used');
  expect(await screen.findByTestId('context-passage')).toHaveTextContent(
    /p\. 1 · chars 0–/,
  );
  await press('History');
  expect(
    await screen.findByRole('button', {
      name: /^Which cables have rust\?, Today/,
    }),
  ).toBeOnTheScreen();
});

test('a clip is saved, verified, shared, and kept when its document is deleted', async () => {
  const device = await importReport();
  await press('Clip evidence');
  await type('Passage', 'cables');
  expect(screen.getByLabelText('Passage')).toHaveProp('autoCorrect', false);
  await choose(/^Occurrence 2/);
  await type('Topic', 'Methods');
  await press('Save');
  await screen.findByText('Clip saved');
  await press('Back', 'Evidence Board', /^cables/, 'Verify');
  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  await press('Back', 'Share');
  await waitFor(() =>
    expect(device.sharedFiles[0].text).toContain(
      '— Bridge report, p. 2, chars 94–100',
    ),
  );

  await press('Back');
  await actOnDocument('delete');
  await press('Delete');
  await screen.findByText('No documents yet');
  await press('Evidence Board');
  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
});

test('the model is asked for again when the app returns to the front', async () => {
  const device = await importReport({ mode: 'off' });
  await press('Summarize');
  expect(
    await screen.findByText(/^On-device intelligence is off/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Summarize' })).toBeDisabled();

  await phone.setAppState('background');
  device.model.isAvailable = async () => 'available';
  await phone.setAppState('active');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Summarize' })).toBeEnabled(),
  );
});

/** Makes a call of the device wait until the returned function is called. */
function hold(seam, method) {
  const original = seam[method];
  let release;
  const released = new Promise(resolve => (release = resolve));
  seam[method] = (...args) => released.then(() => original(...args));
  return release;
}

test('a clip being typed outlives the result that it came from', async () => {
  const later = JSON.stringify(SOUND);
  const device = await importReport({ replies: [REPLY, later] });
  await press('Summarize');
  await screen.findByText('Regenerate');
  const answer = hold(device.model, 'generate');
  await press('Regenerate', 'Clip');
  await type('Note', 'Ask for a quote.');
  answer();
  await screen.findAllByText(SOUND.claim, {
    includeHiddenElements: true,
  });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask for a quote.');
});

test('a document opened during its replacement shows the new text', async () => {
  const device = await importReport();
  await press('Back');
  device.queuePick({ ...REPORT, pages: ['The bridge is closed.'] });
  const finishPicking = hold(device.picker, 'pick');
  await press('Import');
  await actOnDocument('activate');
  await screen.findByText('Page 2');
  finishPicking();
  fireEvent.press(
    await screen.findByText('Replace existing', {
      includeHiddenElements: true,
    }),
  );
  expect(await screen.findByText('The bridge is closed.')).toBeOnTheScreen();
});
