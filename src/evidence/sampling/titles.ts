import type { TextRange } from '../../types/document';

/** A line, or a label that its paragraph runs on from, that names a part of a document. It ends where that part's words begin. */
export interface Title extends TextRange {
  name: keyof typeof NAMES;
  isRunIn: boolean;
}

const NAMES = {
  summary: `abstract, summary, synopsis, tl;dr, key findings, key points,
    key messages, key takeaways, at a glance, zusammenfassung, kurzfassung,
    résumé, synthèse, resumen, resumo, riassunto, samenvatting, аннотация,
    резюме, 摘 ?要, 提要, 概要, 要旨, 要約, 초록, 요약`,
  conclusion: `conclusi[oó]n[ei]?s?, concluding remarks, final remarks,
    closing remarks, final thoughts, fazit, schlussfolgerung(?:en)?,
    schlussbetrachtung, conclus[ãõ][oe]s?, considerações finais, conclusies?,
    заключение, выводы, 结 ?论, 結論, 总结, 總結, 结语, おわりに, まとめ, 결론`,
  discussion: 'discussion, recommendations, diskussion, discusión, 讨论, 考察',
  introduction: `introduction, einleitung, einführung, introducción, introdução,
    introduzione, inleiding, введение, 引 ?言, はじめに, 서론`,
  backMatter: `(?:appendi(?:x|ces)|annexe?|anhang|anexo|apéndice|附录|付録)[^\\n]*,
    references, bibliograph(?:y|ie), works cited, acknowledge?ments?, glossary,
    index, literatur(?:verzeichnis)?, références, referencias, bibliografía,
    参考文献, 致谢, 謝辞`,
};

const NUMBER =
  '(?:(?:chapter|section|part|kapitel|chapitre|capítulo) )?(?:\\d[\\d.]{0,8}|[ivx]{1,5}\\b|第?[一二三四五六七八九十\\d]{1,3}章?)[.:)、 \\t—–-]{0,4}';
const LEAD_IN =
  '(?:executive|management|general|overall|final|main|author|plain language|(?:results|discussion|limitations|findings) and) ';
const TAIL =
  '(?: (?:and|&|und|et|y|e|ejecutivo|exécutif|générale|of (?:the )?(?:key |main )?(?:findings|results|report))\\b|[与和と,])[^\\n\\d.:]{0,40}';
const NAME = Object.values(NAMES)
  .map(names => `(${names.replace(/,\s+/g, '|')})`)
  .join('|');
const TITLE = new RegExp(
  `^[ \\t\\f#*_>【]*(?:${NUMBER})?(?:${LEAD_IN})?(?:${NAME})(?:${TAIL})?[ *_#]*(?:[:：.—–】][ *_]*|$)`,
  'i',
);
const LONGEST_TITLE = 70;
const RUN_IN = /^.{2,28}?[:：.—–】]/;
const BEFORE_WORDS = /(?:\n[=-]{3,})?\s*/y;
/** `TITLE` is slow to give up on a line of figures, such as a subtitle's times. */
const HAS_WORD = /[a-z]|[^\0-~]/i;

/** Reading a long text's headings takes too long, so its lines are only matched by their words. */
export function titlesIn(text: string, range: TextRange): Title[] {
  const names = Object.keys(NAMES) as Title['name'][];
  const titles: Title[] = [];
  let { start } = range;
  for (const line of text.slice(start, range.end).split('\n')) {
    const match =
      line !== '' &&
      (line.length <= LONGEST_TITLE || RUN_IN.test(line)) &&
      HAS_WORD.test(line) &&
      TITLE.exec(line.slice(0, LONGEST_TITLE));
    if (match) {
      BEFORE_WORDS.lastIndex = start + match[0].length;
      BEFORE_WORDS.test(text);
      titles.push({
        start,
        end: BEFORE_WORDS.lastIndex,
        name: names[match.slice(1).findIndex(Boolean)],
        isRunIn: match[0].length < line.length,
      });
    }
    start += line.length + 1;
  }
  return titles;
}
