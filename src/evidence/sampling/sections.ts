import { blocksIn } from '../../document/blocks';
import type { SourceText, TextRange } from '../../types/document';
import { contentsShare } from './contents';

/** From the words that open a section to its end. */
export interface KeySections {
  summaries: TextRange[];
  conclusion: TextRange | null;
}

const either = (names: string) => names.trim().replace(/\s*,\s*/g, '|');
const SUMMARY = either(`abstract, summary, synopsis, tl;dr, key findings,
  key points, key messages, key takeaways, at a glance, zusammenfassung,
  kurzfassung, résumé, synthèse, resumen, resumo, riassunto, samenvatting,
  аннотация, резюме, 摘 ?要, 提要, 概要, 要旨, 要約, 초록, 요약`);
const CONCLUSION = either(`conclusi[oó]ne?s?, concluding remarks, final remarks,
  closing remarks, final thoughts, fazit, schlussfolgerung(?:en)?,
  schlussbetrachtung, conclus[ãõ][oe]s?, considerações finais, conclusioni,
  conclusies?, заключение, выводы, 结论, 結論, 总结, 總結, 结语, おわりに, まとめ, 결론`);
/** These close a text that has no conclusion. */
const DISCUSSION = either(`discussion, recommendations, diskussion, discusión,
  讨论, 考察`);

const NUMBER =
  '(?:(?:chapter|section|part|kapitel|chapitre|capítulo) )?(?:\\d[\\d.]*|[ivx]+\\b|第?[一二三四五六七八九十\\d]+章?)[.:)、 \\t—–-]*';
const LEAD_IN =
  '(?:executive|management|general|overall|final|main|author|plain language|[a-zó]+ (?:and|&|und|et|y)) ';
const TAIL =
  '(?: (?:and|&|of|und|et|y|e|ejecutivo|exécutif|générale)\\b|[与和と,])[^\\n\\d.:]{0,40}';
/** The name on a line of its own, or as a label that its paragraph runs on from. */
const TITLE = new RegExp(
  `\\n[ \\t\\f#*_>【]*(?:${NUMBER})?(?:${LEAD_IN})?(?:(${SUMMARY})|(${CONCLUSION})|${DISCUSSION})(?:${TAIL})?[ *_#]*(?:[:：.—–】][*_]*|\\n[=-]*)\\s*`,
  'gi',
);

/** Of a very long text only these ends are searched. */
const OPENING_SEARCHED = 80_000;
const ENDING_SEARCHED = 220_000;
const LONGEST_SECTION = 2400;
const SHORTEST_SECTION = 60;

interface Title extends TextRange {
  name: 'summary' | 'conclusion' | 'discussion';
}

function titlesIn(text: string, { start, end }: TextRange): Title[] {
  const lines = `\n${text.slice(start, end)}`;
  return Array.from(lines.matchAll(TITLE), match => ({
    start: start + match.index,
    end: start + match.index + match[0].length - 1,
    name: match[1] ? 'summary' : match[2] ? 'conclusion' : 'discussion',
  }));
}

/** Null where the title is only a wrapped line, a running header or an entry of the contents. */
function sectionUnder(source: SourceText, title: Title): TextRange | null {
  const start = title.end;
  const limit = Math.min(source.text.length, start + LONGEST_SECTION);
  const [own, ...later] = blocksIn(source, { start: title.start, end: limit });
  const opensBlock = source.text.slice(own.start, title.start).trim() === '';
  const isCapitalised = !/^\s*[a-z]/.test(
    source.text.slice(title.start, title.end),
  );
  const next = later.find(
    block => block.kind === 'heading' && block.start > start + SHORTEST_SECTION,
  );
  const end = next?.start ?? limit;
  const body = source.text.slice(start, Math.min(end, start + 600));
  const isSection =
    !['aside', 'code', 'tableRow', 'footnote'].includes(own.kind) &&
    (opensBlock || isCapitalised) &&
    /[^\n]{60}|[a-zа-я][.!?]\s|。/.test(body) &&
    contentsShare(body) === 0;
  return isSection ? { start, end } : null;
}

/** Reading a section takes time, so only a few titles are tried. */
function firstSections(
  source: SourceText,
  titles: Title[],
  most: number,
): TextRange[] {
  const sections: TextRange[] = [];
  for (const title of titles.slice(0, most + 3)) {
    const section = sections.length < most && sectionUnder(source, title);
    if (section) {
      sections.push(section);
    }
  }
  return sections;
}

/** The document's own summaries and conclusion. A conclusion past `bodyEnd` is an appendix's, and comes second. */
export function keySectionsOf(
  source: SourceText,
  bodyEnd: number,
): KeySections {
  const { text } = source;
  const skipTo = Math.max(OPENING_SEARCHED, text.length - ENDING_SEARCHED);
  const titles =
    skipTo === OPENING_SEARCHED
      ? titlesIn(text, { start: 0, end: text.length })
      : [
          ...titlesIn(text, { start: 0, end: OPENING_SEARCHED }),
          ...titlesIn(text, { start: skipTo, end: text.length }),
        ];
  const isEarly = ({ start }: Title) => start < bodyEnd / 3;
  const rank = ({ name, start }: Title) =>
    ['conclusion', 'summary', 'discussion'].indexOf(name) +
    (start > bodyEnd ? 3 : 0);
  const closing = titles
    .filter(title => !isEarly(title))
    .sort((a, b) => rank(a) - rank(b) || b.start - a.start);
  const opening = titles.filter(
    title => title.name === 'summary' && isEarly(title),
  );
  return {
    summaries: firstSections(source, opening, 2),
    conclusion: firstSections(source, closing, 1)[0] ?? null,
  };
}
