import { readFileSync } from 'node:fs';
import { isBorneOut } from '../../../src/evidence/wording/isBorneOut';

function casesIn(paragraph) {
  const lines = paragraph.trim().split('\n');
  const marked = mark => lines.find(line => line[0] === mark)?.slice(2);
  const text = marked('=');
  const speakers = marked('@')?.split(', ') ?? [];
  const cited = (text.match(/(?<={).*?(?=})/g) ?? [text]).map(
    (sentence, at) => ({ sentence, speaker: speakers[at] ?? null }),
  );
  const passage = text.replace(/[{}]/g, '');
  return lines
    .filter(line => '+-~'.includes(line[0]))
    .map(line => ({
      mark: line[0],
      claim: line.slice(2),
      passage,
      isKept: () => isBorneOut(line.slice(2), cited, passage),
    }));
}

/** The first paragraph of each file explains its form. */
export function readCases(name) {
  return readFileSync(`test/fixtures/wording/${name}.txt`, 'utf8')
    .split('\n\n')
    .slice(1)
    .flatMap(casesIn);
}
