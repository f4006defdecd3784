import { sliceReading } from '../../../src/document/reading';
import { sentencesIn } from '../../../src/document/sentences';
import { shownText } from '../../../src/document/snippets';
import { chooseSentences } from '../../../src/evidence/runs/choosing/chooseSentences';
import { TASKS } from '../../../src/evidence/runs/writing/tasks';
import { ModelError } from '../../../src/types/errors';
import {
  finishRun,
  numberedProse,
  replyOf,
  textsOf,
} from '../../support/scriptedRun';
import { textFile, wholeOf } from '../../support/sourceTexts';

const WANT = 'A ferry pilot wanted one quiet crossing before she retired.';
const TWIST = 'The stowaway in her engine room had other plans.';
const SCENES = [
  'Rain ran down the wheelhouse glass as the ferry left the quay. The pilot turned her head and looked at the harbor lights for a long time. The engine beat slowly under her feet, and the gulls followed the ferry out past the last buoy into the grey water of the sound.',
  '"Keep the ferry steady," the pilot said.',
  'The mate nodded and leaned on the rail of the ferry.',
  'The stowaway had been hiding in the engine room since the morning.',
].join('\n\n');
const STORY_NOTE = 'A ferry pilot finds a stowaway on her last crossing.';

const story = (...opening) =>
  textFile(['THE LAST CROSSING', ...opening, SCENES].join('\n\n'));
const withStandfirst = story('By The Harbor Desk', `${WANT} ${TWIST}`);
const citedIn = ({ items }) =>
  items.map(it => shownText(it.citations[0]).replace('\n', ' '));

async function leadOf(source, note) {
  return citedIn(await finishRun({ source, notes: [note] }))[0];
}

test.each([
  ['under the byline', withStandfirst],
  ['above it', story(`${WANT} ${TWIST}`, 'BY THE HARBOR DESK')],
  [
    "after an editor's note",
    story(
      'By The Harbor Desk',
      '[This piece first ran in our spring issue.]',
      `${WANT} ${TWIST}`,
    ),
  ],
])('a standfirst %s leads, whole', async (_, source) => {
  expect(await leadOf(source, STORY_NOTE)).toBe(`${WANT} ${TWIST}`);
});

test.each([
  'Copyright stays with the owner, and all rights are reserved by her.',
  'Department of Marine Studies, University of the Northern Isles.',
])('%j is no standfirst', async line => {
  const source = story('By The Harbor Desk', line);
  expect(await leadOf(source, STORY_NOTE)).not.toBe(line);
});

test('a standfirst leads though it is a question', async () => {
  const question = 'What would you give for one quiet night at sea?';
  const source = story('By The Harbor Desk', question);
  expect(await leadOf(source, STORY_NOTE)).toBe(question);
});

test('a disclaimer in capitals does not lead', async () => {
  const advice = 'Every chart should carry the date of its survey.';
  const source = textFile(
    `THE CHART IS PROVIDED AS IS, WITHOUT ANY PROMISE OF ITS SURVEY DATE.\n\n${advice}`,
  );
  expect(await leadOf(source, 'A chart needs a survey date.')).toBe(advice);
});

test('a meeting leads with what it is for, and leaves out its courtesies', async () => {
  const purpose =
    'This meeting is to settle the budget for the new footbridge.';
  const run = await finishRun({
    notes: ['The parish council discussed the budget for a new footbridge.'],
    source: textFile(
      [
        `Chair: Welcome to the parish council and its footbridge talks. ${purpose}`,
        ...['steel', 'oak', 'stone', 'iron', 'larch', 'brick', 'rope'].map(
          (stuff, at) =>
            `${at % 2 ? 'Chair' : 'Clerk'}: A deck of ${stuff} on the new footbridge will last about ${at + 2}0 years.`,
        ),
      ].join('\n\n'),
    ),
  });
  expect(citedIn(run)[0]).toBe(purpose);
  expect(citedIn(run).join()).not.toContain('Welcome');
});

test.each([
  ['in its paragraph', ' ', true],
  ['on the line above', '\n', true],
  ['in another paragraph', '\n\n', false],
])('a sentence that leans on one %s', async (_, gap, isJoined) => {
  const dam =
    'Engineers from the water board inspected the upper dam during the spring.';
  const leaning =
    'They found a crack that runs the whole height of the spillway.';
  const note = 'A crack was found that runs the whole height of the spillway.';
  expect(await leadOf(textFile(dam + gap + leaning), note)).toBe(
    isJoined ? `${dam} ${leaning}` : leaning,
  );
});

test.each([
  [`A ferry pilot wanted one quiet crossing. ${TWIST}`, 'model'],
  [WANT, 'document'],
  [TWIST, 'document'],
  [`${WANT} The stowaway had no plans.`, 'document'],
])(
  'on two joined sentences, %j is in the words of the %s',
  async (claim, wording) => {
    const run = await finishRun({
      source: withStandfirst,
      notes: [STORY_NOTE],
      script: [replyOf(['A ferry pilot wanted one', claim])],
    });
    const both = `${WANT} ${TWIST}`;
    expect(run.items[0]).toMatchObject({
      wording,
      citations: [{ excerpt: both }],
    });
    expect(textsOf(run)[0]).toBe(wording === 'model' ? claim : both);
  },
);

test('a sentence that the document repeats is sent to be written once', async () => {
  const run = await finishRun({
    source: textFile(`${WANT}\n\n${TWIST}\n\n${WANT}`),
  });
  expect(run.prompts.at(-1).split(WANT)).toHaveLength(2);
});

/** The lines of the request in which the model writes. */
async function sentToWrite(text, note) {
  const run = await finishRun({
    source: textFile(text),
    notes: note ? [note] : [],
  });
  const [, list] = run.prompts.at(-1).split('\n\n');
  return list.match(/(?<=^- ).*/gm);
}

test.each([
  ['These cracks let water into the turbine hall.', true],
  ['This damage will take a year to mend.', true],
  ['This report explains how the dam will be mended.', false],
  ['But the water board has no money for the work.', true],
  ['Although it is old, the dam will stay in use.', false],
])('%j is joined to the sentence before it: %s', async (next, isJoined) => {
  const first = 'Engineers found three cracks in the spillway.';
  const sent = await sentToWrite(`${first} ${next}`, next);
  expect(sent.includes(`${first} ${next}`)).toBe(isJoined);
  expect(sent.includes(next)).toBe(!isJoined);
});

test("a speaker's name and first stumbles are not sent, so they cannot spoil a quote", async () => {
  const sent = await sentToWrite(
    'Ana: Hello.\n\nBen: Okay , um the pump is too small for the field .\n\nAna: It is not.\n\nBen: It is.\n',
  );
  expect(sent).toContain('the pump is too small for the field .');
});

test("a short text's summary is not all of it", async () => {
  const sent = await sentToWrite(numberedProse(400));
  expect(sent).toHaveLength(4);
});

test.each([
  'The lamps on the quay and how long they burned',
  'Which lamp on the quay burned all night?',
  'Thank you for keeping each lamp on the quay burning all night.',
  'Permission is hereby granted to any person to copy this plan of a lamp.',
  '- Night lamp: a lamp on the quay that burned all night.',
])('%j is not chosen, since it claims nothing', async line => {
  const sent = await sentToWrite(
    [line, WANT, SCENES, TWIST].join('\n\n'),
    STORY_NOTE,
  );
  expect(sent).toHaveLength(4);
  expect(sent.join()).not.toContain('lamp');
});

test("rambling speech gives four claims, even in the document's words", async () => {
  const turns = ['roof', 'pump', 'gate', 'barn', 'well', 'fence'].map(
    (thing, at) =>
      `${at % 2 ? 'Ana' : 'Ben'}: Okay , so , um , you know , we decided to mend the ${thing} ${'and then , um , to paint it '.repeat(at < 2 ? 8 : 0)}.`,
  );
  const { items } = await finishRun({
    source: textFile(turns.join('\n\n')),
    script: [new ModelError('busy', { retryAfterMs: 3_600_000 })],
  });
  expect(items).toHaveLength(4);
  expect(textsOf({ items }).join()).not.toContain('paint');
});

test('a piece of a long sentence counts as all of it', async () => {
  const piece = 'Our study found that the pilot kept the ferry safe all year.';
  const whole = `${'The ferry ran on time and '.repeat(14)}${piece}`;
  const source = textFile([whole, WANT, SCENES, TWIST].join('\n\n'));
  const [long, ...others] = sentencesIn(source, wholeOf(source));
  const range = { start: whole.indexOf(piece), end: whole.length };
  const chosen = await chooseSentences(
    { source, kind: 'summary', task: TASKS.summary, pause: async () => {} },
    [{ ...long, ...range, ...sliceReading(long, range) }, ...others],
    {
      notes: ['The ferry was safe.'],
      earlier: { sentences: [] },
      isOpen: () => true,
    },
  );
  expect(chosen).toHaveLength(4);
  expect(chosen.map(it => it.start)).not.toContain(range.start);
});

test('a finding that is repeated many times leaves room for other claims', async () => {
  const finding = 'We found that the new ferry cut the crossing time by half.';
  const sent = await sentToWrite(`${finding}\n\n`.repeat(40) + SCENES, finding);
  expect(sent.length).toBeGreaterThanOrEqual(4);
});
