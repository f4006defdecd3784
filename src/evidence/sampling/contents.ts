const MIN_ENTRIES = 5;
/** Only a line's end tells an entry from prose. */
const TAIL_LENGTH = 20;
const LEADER_OR_INDEX_ENTRY =
  /(?:(?:\. ?){4}|…{3})\s*[\w-]+$|, (?:\w{1,3}[–-])?\d{1,3},?$/;
const LINK_TO_HEADING = /^[\s\d.*+-]*\[[^\]]+\]\(#/;
const PAGE_NUMBER = /\s(\d{1,3})$/;

/** How many of the numbers that end lines are page numbers: they rise, but not one by one as line numbers do. */
function countPageNumbers(numbers: number[]): number {
  const steps = numbers.slice(1).map((number, at) => number - numbers[at]);
  const share = (test: (step: number) => boolean) =>
    steps.filter(test).length / steps.length;
  const arePages =
    share(step => step < 0) < 0.15 && share(step => step === 1) < 0.7;
  return arePages ? numbers.length : 0;
}

/** About how much of a chunk, from 0 to 1, is a contents page or an index. */
export function contentsShare(text: string): number {
  const lines = text
    .split('\n')
    .map(line => line.trimEnd())
    .filter(Boolean);
  const tails = lines.map(line => line.slice(-TAIL_LENGTH));
  const numbers = tails
    .map(tail => Number(PAGE_NUMBER.exec(tail)?.[1]))
    .filter(Boolean);
  const entries = Math.max(
    tails.filter(tail => LEADER_OR_INDEX_ENTRY.test(tail)).length,
    lines.filter(line => LINK_TO_HEADING.test(line)).length,
    countPageNumbers(numbers),
  );
  return entries < MIN_ENTRIES ? 0 : entries / lines.length;
}
