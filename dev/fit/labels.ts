import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { wordsOf } from '../../src/document/fold/terms';

const marks = z.string().transform(list => list.split(' ').filter(Boolean));
const options = marks.transform(list => list.map(it => it.split('+')));

const labelsSchema = z.object({
  id: z.string(),
  best: options,
  fair: options,
  key: marks,
  useful: marks,
});

export type Labels = z.infer<typeof labelsSchema>;

const USEFUL = 0.35;
const FAIR_LEAD = 0.6;

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Labels name a sentence by this, so they hold none of its text and survive a change of its spacing. */
export const markOf = ({ text }: { text: string }) =>
  digest(wordsOf(text).join(' ')).toString('base64url', 0, 3);

/** Meetings of one series, which differ in a last letter, stay together. */
export const isHeldBack = (id: string) =>
  digest(id.replace(/(?<=\d{4})[a-d]$/, ''))[0] % 5 === 0;

export function readLabels(): Map<string, Labels> {
  const all = readFileSync(join(__dirname, 'labels.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map(line => labelsSchema.parse(JSON.parse(line)));
  return new Map(all.map(labels => [labels.id, labels]));
}

export function gradeAsClaim({ key, useful }: Labels, mark: string): number {
  return key.includes(mark) ? 1 : USEFUL * Number(useful.includes(mark));
}

/** A lead of several sentences shares its grade among them. */
export function gradeAsLead({ best, fair }: Labels, mark: string): number {
  const share = (leads: string[][]) =>
    Math.max(
      0,
      ...leads.map(it => Number(it.includes(mark)) / it.length ** 0.7),
    );
  return Math.max(share(best), FAIR_LEAD * share(fair));
}
