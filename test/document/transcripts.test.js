import { sentencesIn } from '../../src/document/sentences';
import { said } from '../support/asRead';
import { markdownFile, textFile, wholeOf } from '../support/sourceTexts';

const turnsOf = source =>
  sentencesIn(source, wholeOf(source)).map(({ speaker, text }) => [
    speaker,
    text,
  ]);

const TURNS = [
  ['Ann Reed', 'Ann Reed: We will not open on Friday.'],
  ['Ann Reed', 'It is too soon.'],
  ['Bo', 'Bo: Agreed'],
];

test.each([
  [
    'names alone',
    'Ann Reed: We will not open on Friday. It is too soon.\nBo: Agreed',
  ],
  [
    'times in brackets',
    '[00:12:01] Ann Reed: We will not [00:12:03] open on Friday. It is too soon.\n[00:12:09] Bo: Agreed',
  ],
  [
    'times after the names',
    'Ann Reed (00:01): We will not open on Friday. It is too soon.\n\nBo (00:09):\nAgreed',
  ],
  [
    'a line for each name',
    'Ann Reed  0:03\nWe will not open on Friday. It is too soon.\n\nBo   0:41\nAgreed',
  ],
  [
    'saved captions',
    '[Ann Reed] 14:02:11\nWe will not open on Friday. It is too soon.\n\n[Bo] 14:02:19\nAgreed',
  ],
  [
    'a chat',
    '10:02:11 From Ann Reed:\n\tWe will not open on Friday. It is too soon.\n10:02:30\t From Bo:\tAgreed',
  ],
  [
    'WebVTT',
    'WEBVTT\n\nNOTE by Cy\n\n1\n00:01.000 --> 00:04.000\nAnn Reed: We will not open on\n\n2\n00:04.000 --> 00:06.000 align:start\nAnn Reed: Friday. It is\ntoo soon.\n\n00:06.000 --> 00:07.000\n<v Bo><i>Agreed</i></v>',
  ],
])('a transcript with %s gives who said what, without the times', (_, text) => {
  expect(turnsOf(textFile(text))).toEqual(TURNS);
});

test('turns in Markdown need no blank line between them', () => {
  const text =
    '**Ann Reed:** We will not open on Friday. It is too soon.\n**Bo:** Agreed';
  expect(turnsOf(markdownFile(text))).toEqual(TURNS);
});

test.each([
  '1\n00:00:01,000 --> 00:00:04,000\nNobody thought\nOld Quay\n\n2\n00:00:04,000 --> 00:00:06,000\nPier was safe.',
  '0:00\nNobody thought Old Quay\n0:04\nPier was safe.',
])('a sentence runs on from one subtitle to the next in %j', text => {
  expect(turnsOf(textFile(text))).toEqual([
    [null, 'Nobody thought Old Quay Pier was safe.'],
  ]);
});

test('the times of an agenda or a log are its text, and a label is no speaker', () => {
  const lines = [
    '9:00 Welcome',
    '10:00 Keynote: the pier',
    '10:30',
    'Lunch (12:30): soup',
    'Length: 00:45:10',
    '10:00:01 ERROR: disk full',
    'Note: bring boots',
    'Note: and a hat',
  ];
  const source = textFile(lines.join('\n'));
  expect(said(source)).toEqual(lines);
  expect(turnsOf(source).filter(([speaker]) => speaker)).toEqual([]);
});

test.each([
  'Ann Reed 2:14:05\nBo Li 2:31:40',
  'Ann Reed 0:59\nBo Li 1:02',
  '1:02:03\n1:04:05',
  'Ann Reed (2:14:05) won the race.',
])('the results in %j keep their times', text => {
  expect(said(textFile(text))).toEqual(text.split('\n'));
});
