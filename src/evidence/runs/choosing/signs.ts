import type { Sentence } from '../../../types/reading';
import { weighed, worthOf, type Worth } from './worth';

type Sign = [RegExp, Worth];

/** What keeps a sentence from standing alone, in any language. */
const FLAWS: Sign[] = [
  // A question, and a piece of a sentence.
  [/[?？]\W*$/, worthOf(-1.5)],
  [/^\P{L}*\p{Ll}/u, worthOf(-2)],
  // An editor's note or a legal notice, other people's work, and fine detail.
  [/^\[|\.\]$|©|^Copyright [(\d]|(?:[A-Z]{2,}\W+){8}/, worthOf(-2)],
  [/\[\d|et al\.|https?:|www\./, worthOf(-0.3)],
  [/[(=<±]/, worthOf(-0.2)],
  // A line of dialogue with its "he said".
  [/[,!?]["”»“] \w/, worthOf(-1.2)],
];

const ENGLISH_SIGNS: Sign[] = [
  // It says what came of it all.
  [
    /\b(?:we|results|findings|data|study|trial|analysis) (?:\w+ )?(?:show|found|find|propose|present|report|demonstrat|identif|suggest|indicat|reveal|provide|conclude|develop)|\b(?:decided|voted|recommends|in conclusion|in summary|in short|taken together|overall,)/,
    worthOf(0.4, 1.8),
  ],
  // It says what something is, or what the authors did.
  [/\b(?:is|was|are|were) (?:an?|the|our)\b/, worthOf(0.25)],
  [/\b(?:we|our)\b/, worthOf(0.25)],
  // A pointer or an example.
  [
    /\b(?:table|figure|fig\.?|section|appendix) s?[\da-z]\b(?![^(]*\))|^see |for (?:example|instance)/,
    worthOf(-0.8),
  ],
  // An answer, which needs its question, and earlier work.
  [/^(?:yeah|yes|no) ?,|\bprevious(?:ly)?\b/, worthOf(-0.5, -0.8)],
  // Courtesies, small talk and stumbling speech.
  [
    /^(?:\S+, ){0,2}welcome|\b(?:thanks?(?! to)|good (?:morning|afternoon))\b/,
    worthOf(-3),
  ],
  [/\b(?:i|me|my|your?)\b/, worthOf(-0.35)],
  [
    /^(?:okay|well|oh|right) ?,|\b(?:kind of|sort of|you know|i mean|like|stuff|things?|something)\b/,
    worthOf(-0.35),
  ],
  [/\b(\w+) \1\b| [b-hj-z] /, worthOf(-0.35)],
  // A gesture or a glance.
  [
    /\b(?:looked|glanced|stared|watched|turned|nodded|sighed|smiled|shrugged|stepped|leaned|walked|stood|sat)\b/,
    worthOf(-0.6),
  ],
  [
    /(?:\b(?:his|her|my)|['’]s) (?:\w+ )?(?:eyes?|hands?|head|face|feet|fingers?|arms?|lips|shoulders?|voice|mouth|hair)\b/,
    worthOf(-0.5),
  ],
];

const UNFINISHED: Sign = [
  /[^.!?。！？।"'”’»)」』\]]$|—\.?["”]?$/,
  worthOf(-1.5),
];
/** A list's items often have no full stop. */
const UNFINISHED_ITEM: Sign = [/[:,：]$/, UNFINISHED[1]];
const OF_ITSELF =
  /\b(?:this|present|our) (?:\S+ ){0,4}?(?:study|paper|report|document|guide|publication|specification|work|article|essay|analysis|review|trial|proposal|meeting|session|talk)\b|\bhere,? we\b/;
const OF_ITS_PURPOSE =
  /\b(?:aim|aimed|purpose|objective|goal|mission|decision|hypothesi[sz]ed|investigated?)\b/;

/** What a sentence's form and wording show, whatever it is about. */
export function signsIn({ text, kind }: Pick<Sentence, 'text' | 'kind'>) {
  const lower = text.toLowerCase();
  const ending = kind === 'listItem' ? UNFINISHED_ITEM : UNFINISHED;
  const found = [ending]
    .concat(FLAWS)
    .filter(sign => sign[0].test(text))
    .concat(ENGLISH_SIGNS.filter(sign => sign[0].test(lower)));
  return {
    worth: weighed(found.map(sign => [sign[1], 1])),
    /** From 0 to 2: whether the text speaks of itself, and of what it is for. */
    signposts: +OF_ITSELF.test(lower) + +OF_ITS_PURPOSE.test(lower),
  };
}
