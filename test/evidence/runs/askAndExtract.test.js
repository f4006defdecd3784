import { questionProblem } from '../../../src/evidence/runs/questionRule';
import {
  finishRun,
  numberedProse,
  replyOf,
  textsOf,
} from '../../support/scriptedRun';
import { markdownFile } from '../../support/sourceTexts';

describe('Ask', () => {
  const question = 'Is there a fee for the lamps?';

  test.each([
    'No, the lamps are free.',
    'There is no fee.',
    'No fee is charged.',
    'None of the residents pays one.',
    'The council was unable to set one.',
  ])('the prose answer %j is an unverified claim', async answer => {
    const { items } = await finishRun({ question, script: [answer] });
    expect(items).toMatchObject([{ text: answer, supported: false }]);
  });

  test.each(['None', 'The sentences do not mention a fee.'])(
    '%j is an empty result',
    async answer => {
      const run = await finishRun({ question, script: [answer] });
      expect(run).toMatchObject({ items: [], error: undefined });
      expect(run.contextRanges).toHaveLength(6);
    },
  );

  test('a question that matches only small words never reaches the model', async () => {
    const run = await finishRun({ question: 'When is the volcano?' });
    expect(run).toMatchObject({ prompts: [], contextRanges: [], items: [] });
  });

  test('a question has 1 to 500 code points', () => {
    expect(questionProblem(' ')).toBe('Type a question.');
    expect(questionProblem('🌊'.repeat(500))).toBeUndefined();
    expect(questionProblem('a'.repeat(501))).toMatch(/500 characters/);
  });
});

describe('Extract', () => {
  const TASKS = Array.from(
    { length: 12 },
    (_, at) => `The clerk must repaint door ${at + 1} by Friday.`,
  );
  const minutes = markdownFile(
    `${numberedProse(30_000)}\n\n## Action items\n\n- ${TASKS.join('\n- ')}\n`,
  );
  const asked = { kind: 'actionItems', source: minutes };

  test('a full list says so, and Read more gets the rest from the same passages', async () => {
    const first = await finishRun(asked);
    expect(first.ending).toBe('capped');
    expect(textsOf(first)).toEqual(TASKS.slice(0, 8));
    const second = await finishRun({ ...asked, earlier: first });
    expect(second.ending).toBe('complete');
    expect(textsOf(second)).toEqual(TASKS);
    expect(second.contextRanges).toEqual(first.contextRanges);
    const third = await finishRun({ ...asked, earlier: second });
    expect(textsOf(third)).toEqual(TASKS);
    expect(third.contextRanges.length).toBeGreaterThan(
      second.contextRanges.length,
    );
  });

  test('a Read more that is stopped before it adds anything has no result', async () => {
    const earlier = await finishRun(asked);
    const run = await finishRun({ ...asked, earlier, stopWhen: () => true });
    expect(run.items).toEqual([]);
  });

  test("the prompt's own example is no entry", async () => {
    const [prompt] = (await finishRun(asked)).prompts;
    const run = await finishRun({
      ...asked,
      script: prompt.match(/^\{.*\}$/m),
    });
    expect(run).toMatchObject({ items: [], error: undefined });
  });

  test('Read more adds key points also when all has been read', async () => {
    const earlier = await finishRun({ kind: 'keyPoints' });
    const run = await finishRun({ kind: 'keyPoints', earlier });
    expect(earlier.ending).toBe('capped');
    expect(run.items.slice(0, 8)).toEqual(earlier.items);
    expect(new Set(textsOf(run)).size).toBe(16);
  });

  test.each([
    ['skyglow', 'Skyglow'],
    ['Grounding', null],
  ])(
    'a definition of skyglow under the term %j has %j',
    async (term, shown) => {
      const quote = 'the brightening of the night sky';
      const { items } = await finishRun({
        kind: 'glossary',
        script: [JSON.stringify({ term, quote, claim: quote })],
      });
      expect(items).toMatchObject([{ term: shown, supported: true }]);
      expect(items[0].text).toMatch(/brightening of the night sky/);
    },
  );

  test('an outline entry that starts "1. Scope" is cited, under its heading', async () => {
    const { items } = await finishRun({
      kind: 'outline',
      source: markdownFile('# 1. Scope\n\nThe rule covers all ferries.\n'),
      script: [
        replyOf(['The rule covers', '1. Scope: The rule covers all ferries.']),
      ],
    });
    expect(items).toMatchObject([
      {
        term: '1. Scope',
        text: 'The rule covers all ferries.',
        supported: true,
      },
    ]);
  });
});
