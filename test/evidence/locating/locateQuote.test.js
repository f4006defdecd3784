import { unpaged } from '../../../src/document/pages';
import { locateQuote } from '../../../src/evidence/locating/locateQuote';
import { markedPdf, textFile, wholeOf } from '../../support/sourceTexts';

const ANY_KIND = ['text', 'markdown'];

/** The source's own slice at each place of the quote. */
function excerptsOf(source, quote, given = [wholeOf(source)]) {
  return locateQuote(source, given, quote).map(({ start, end }) =>
    source.text.slice(start, end),
  );
}

function excerptFor(text, quote, given) {
  return excerptsOf(textFile(text), quote, given)[0] ?? null;
}

/** In each source, ⟦ and ⟧ stand around the excerpt expected. */
function finds(title, cases, kinds = ANY_KIND) {
  describe.each(kinds)(`may differ in %s: ${title}`, kind => {
    test.each(cases)('%j has %j', (marked, quote) => {
      const source = unpaged(kind, marked.replace(/[⟦⟧]/g, ''));
      expect(locateQuote(source, [wholeOf(source)], quote)).toEqual([
        { start: marked.indexOf('⟦'), end: marked.indexOf('⟧') - 1 },
      ]);
    });
  });
}

function refuses(title, cases, kinds = ANY_KIND) {
  describe.each(kinds)(`never accepted in %s: ${title}`, kind => {
    test.each(cases)('%j lacks %j', (text, quote) => {
      expect(excerptsOf(unpaged(kind, text), quote)).toEqual([]);
    });
  });
}

const findsInMarkdown = (title, cases) => finds(title, cases, ['markdown']);
const refusesInMarkdown = (title, cases) => refuses(title, cases, ['markdown']);
const refusesInText = (title, cases) => refuses(title, cases, ['text']);

finds('spaces and line breaks', [
  ['So ⟦the tide\n   came  in⟧ early.', 'the tide came in'],
  ['So ⟦the tide came in⟧ early.', ' the  tide\ncame\tin '],
  ['It is ⟦10\u00A0km away⟧.', '10 km away'],
  ['Sales ⟦rose by 5 % in May⟧.', 'rose by 5% in May'],
  ['Sales ⟦rose by 5%⟧.', 'rose by 5 %'],
  ['Take ⟦the set T , then ( if so ) stop⟧.', 'the set T, then (if so) stop'],
  ['Let ⟦x = -5 hold⟧.', 'x=-5 hold'],
  ['港口⟦的灯光\n在夜间⟧变暗。', '的灯光在夜间'],
  ['港口⟦的灯光在夜间⟧变暗。', '的灯光 在夜间'],
  ['我们⟦使用 LED 灯⟧。', '使用LED灯'],
  ['항구의 ⟦불빛이 어두\n워졌다⟧.', '불빛이 어두워졌다'],
  ['ไฟท่าเรือ⟦หรี่ลง⟧ตอนกลางคืน', 'หรี่ลง'],
  ['אמר ⟦שלום\u200F לכולם⟧ היום', 'שלום לכולם'],
]);

finds('a hyphen at the end of a line, and soft hyphens', [
  ['The ⟦yearly inspec-\ntion failed⟧.', 'yearly inspection failed'],
  ['The ⟦yearly inspec-\ntion failed⟧.', 'yearly inspec-tion failed'],
  ['The ⟦yearly inspec-\ntion failed⟧.', 'yearly inspec- tion failed'],
  ['A ⟦well- \n   known fault⟧.', 'well-known fault'],
  ['The ⟦in\u00ADspec\u00AD\ntion failed⟧.', 'inspection failed'],
  ['See ⟦pages 10-\n20⟧.', 'pages 10-20'],
]);

finds('ligatures, accents and full-width forms', [
  ['The ⟦oﬃce ﬂoor is ﬁne⟧.', 'office floor is fine'],
  ['The ⟦office is fine⟧.', 'oﬃce is ﬁne'],
  ['Le ⟦cœur du port⟧.', 'coeur du port'],
  ['Un ⟦cafe\u0301 ferme\u0301⟧.', 'café fermé'],
  ['Un ⟦café fermé⟧.', 'cafe\u0301 ferme\u0301'],
  ['Ở ⟦Việt Nam⟧.', 'Viê\u0323t Nam'],
  ['⟦항구의 불빛⟧', '항구의 불빛'.normalize('NFD')],
  ['⟦増加率は１５％（ＬＥＤ）⟧だ', '増加率は15%(LED)'],
  ['⟦ｶﾞｽ灯⟧を消す', 'ガス灯'],
  ['⟦灯光变暗，海鸟⟧回巢', '灯光变暗,海鸟'],
  ['Add ⟦5 µg of salt⟧.', '5 μg of salt'],
]);

finds('kinds of quote mark and dash', [
  ['It ⟦can’t be “safe” yet⟧.', 'can\'t be "safe" yet'],
  ['It ⟦can\'t be "safe" yet⟧.', 'can’t be “safe” yet'],
  ['⟦The ‘‘LOW FUEL’’ lamp⟧ lit.', 'The "LOW FUEL" lamp'],
  ['It ⟦is “safe” now⟧.', "is 'safe' now"],
  ['Das ⟦Wort „Hafen“ fehlt⟧.', 'Wort "Hafen" fehlt'],
  ['Le ⟦mot « port » manque⟧.', 'mot "port" manque'],
  ['The ⟦lamp—an old one—failed⟧.', 'lamp-an old one-failed'],
  ['The ⟦lamp—an old one—\nfailed⟧.', 'lamp - an old one -- failed'],
  ['The ⟦lamp--an old one⟧.', 'lamp—an old one'],
  ['For ⟦1990–1995 only⟧.', '1990-1995 only'],
  ['气温为⟦−5度左右⟧。', '“-5度左右”'],
  ['It fell to ⟦−5 °C at night⟧.', '-5 °C at night'],
]);

finds('the case of the first letter, or of a heading in capitals', [
  ['Then ⟦the lamp failed⟧.', 'The lamp failed'],
  ['⟦The lamp failed⟧.', 'the lamp failed'],
  ['İİİ: ⟦İstanbul çok büyük⟧.', 'istanbul çok büyük'],
  ['The ⟦ﬁrst lamp failed⟧.', 'FIrst lamp failed'],
  ['⟦Éclairage réduit⟧.', 'éclairage réduit'],
  ['1. ⟦TERMS OF USE\nYou may copy⟧ it.', 'Terms of Use You may copy'],
  ['⟦IŞIK VE İKLİM⟧\nMetin.', 'Işık ve iklim'],
  ['⟦ΟΡΟΙ ΧΡΗΣΗΣ⟧\n', 'Οροι χρησης'],
  ['⟦SUMMARY: The port closes⟧.', 'Summary: The port closes'],
]);

finds('quote marks, an ellipsis or end punctuation around the quote', [
  ['Then ⟦the lamp failed⟧ again.', '“the lamp failed”'],
  ['Then ⟦the lamp failed⟧ again.', '"...the lamp failed…"'],
  ['Then ⟦the lamp failed⟧ again.', '[...] the lamp failed […]'],
  ['Then ⟦the lamp failed⟧, again.', 'The lamp failed.'],
  ['Then ⟦5 lamps failed⟧.', '...5 lamps failed'],
  ['港口⟦的灯光⟧变暗。', '「的灯光。」'],
  ['She said ⟦“It failed.”⟧ Then she left.', '"It failed."'],
]);

findsInMarkdown('marks, escapes, entities and the target of a link', [
  ['It ⟦is **not** *very* _safe_ here⟧.', 'is not very safe here'],
  ['It ⟦is ***not*** __at all__ safe⟧.', 'is not at all safe'],
  ['It ⟦is **far *too*\nbright** now⟧.', 'is far too bright now'],
  ['It ⟦is **far too *bright*** now⟧.', 'is far too bright now'],
  ['It ⟦is **_not_** safe⟧.', 'is not safe'],
  ['**⟦Owner:** the port⟧', 'Owner: the port'],
  ['It ⟦is not safe here⟧.', 'is **not** `safe` here'],
  ['Run `⟦make all` and `make test` now⟧.', '`make all` and make test now'],
  ['Use `⟦no_std` with `*ptr` here⟧.', 'no_std with *ptr here'],
  ['It **was ⟦far too** bright⟧.', 'far too** bright'],
  ['⟦这意味着**任何人**都可以⟧', '这意味着任何人都可以'],
  ['So ⟦see [the log](https://x.org/a_(b)) now⟧.', 'see the log now'],
  ['So ⟦see [the log](log.md "Log") now⟧.', 'see [the log] now'],
  ['So ⟦see [the log][ref] now⟧.', 'see the log now'],
  ['So ⟦see [the log](log.md) now⟧.', 'see [the log](log.md) now'],
  ['See [the ⟦log](log.md) now⟧.', 'log](log.md) now'],
  ['> The ⟦tide came\n> in early⟧.', 'tide came in early'],
  ['Set ⟦max\\_depth for R&amp;D now⟧.', 'max_depth for R&D now'],
  ['Set ⟦max\\_depth for R&amp;D now⟧.', 'max\\_depth for R&amp;D now'],
  ['Un ⟦caf&eacute; noir⟧.', 'café noir'],
  ['It ⟦is <b>not</b> safe⟧.', 'is not safe'],
  ['It ⟦is <!-- check --> not safe⟧.', 'is not safe'],
  ['⟦Rent is ~~$900~~ $950⟧.', 'Rent is $950'],
  ['It ⟦rose[^1] in May⟧.\n\n[^1]: By a third.', 'rose in May'],
  ['⟦1. Scope⟧\n2. Costs', '1. Scope'],
  ['It ⟦failed.\n\n## The `lamp` case⟧', 'failed. ## The lamp case'],
  ['|a|b|c|\n|-|-|-|\n|⟦Quarry||8⟧|', 'Quarry | | 8'],
]);

refusesInMarkdown('what is struck out, hidden or only in the quote’s marks', [
  ['Rent is ~~$900~~ $950.', 'Rent is $900'],
  ['Rent is ~~$900~~ $950.', '$900'],
  ['It is ~~not~~ safe.', 'It is ~~not~~ safe'],
  ['It is safe.', 'It is ~~not~~ *safe*'],
  ['It is safe.', 'It is <not> *safe*'],
  ['It is <!-- far from --> safe.', 'far from'],
  ['---\nstatus: all approved\n---\n\nText.', 'all approved'],
  ['See [the log](lamp-failed).', 'lamp-failed'],
  ['It was [in](a.md)significant here.', 'significant here'],
  ['1. *Scope*', '7. *Scope*'],
  ['When x is 5 we *stop*.', '> 5 we *stop*'],
  ['|a|b|c|\n|-|-|-|\n|Quarry||8|', 'Quarry | 8'],
]);

refusesInText('a sign dropped that only Markdown would hide', [
  ['So 2*3*4 is the size.', 'So 234 is the size'],
  ['It is *not* safe.', 'It is not safe'],
  ['When x\n> 5 we stop.', 'When x 5 we stop'],
  ['Call __init__() first.', 'Call init() first'],
  ['So (a)*(b)*(c) is the size.', 'So (a)(b)(c) is the size'],
  ['Then [x](y.z) holds.', 'Then x holds'],
  ['Type &lt; for less.', 'Type < for less'],
]);

finds('nothing else, though the quote lies beside a sign', [
  ['The ⟦lamp failed⟧—again.', 'lamp failed'],
  ['It failed--⟦5 times⟧ in all.', '5 times'],
  ['Stock:\n- ⟦5 lamps⟧', '5 lamps'],
  ['⟦Prices rose sharply⟧¹ in May.', 'Prices rose sharply'],
  ['⟦Prices rose sharply⟧.1 Then they fell.', 'Prices rose sharply'],
  ['It ⟦ended in 2019⟧. 5 ships left.', 'ended in 2019'],
  ['⟦The ships⟧’ lamps failed.', 'The ships'],
  ['It is insignificant, not ⟦significant⟧.', 'significant'],
  ['🙂 ⟦the 🌊 came in⟧ 🙂', 'the 🌊 came in'],
]);

refuses('a word added, dropped, replaced or moved', [
  ['The lamp is safe to use.', 'The lamp is not safe to use'],
  ['The lamp is not safe to use.', 'The lamp is safe to use'],
  ['The lamp is safe to use.', 'The lamp was safe to use'],
  ['The port pays the town.', 'The town pays the port'],
  ['The lamp is safe.', 'The lamp is safe in rain'],
  ['Il a péché hier.', 'Il a pêché hier'],
  ['They told us to go.', 'They told US to go'],
  ['They told the US to go.', 'They told the us to go'],
  ['Bu sık olur.', 'Bu sik olur'],
  ['灯光不会变暗', '灯光会变暗'],
  ['It is ~~not~~ safe.', 'It is not safe'],
]);

refuses('a digit, exponent, decimal mark, sign, symbol or unit changed', [
  ['We saw 294 birds.', 'saw 249 birds'],
  ['About 10² birds fell.', 'About 102 birds fell'],
  ['About 102 birds fell.', 'About 10² birds fell'],
  ['About 10^2 birds fell.', 'About 102 birds fell'],
  ['About 10² birds fell.', 'About 10 birds fell'],
  ['Add 1½ cups now.', 'Add 11/2 cups now'],
  ['It took 1.5 hours.', 'It took 15 hours'],
  ['It took 1.5 hours.', 'It took 1,5 hours'],
  ['It took 1.5 hours.', 'It took 1. 5 hours'],
  ['Rooms 1, 500 and 9 shut.', 'Rooms 1,500 and 9 shut'],
  ['Give 5 mg daily.', '.5 mg daily'],
  ['See pages 10-\n20 now.', 'See pages 1020 now'],
  ['It changed by -5 points.', 'changed by 5 points'],
  ['It changed by 5 points.', 'changed by -5 points'],
  ['It changed by 5 points.', '-5 points'],
  ['The change — 5 points — held.', 'The change -5 points'],
  ['The change -5 held.', 'The change - 5 held'],
  ['Stock:\n- 5 lamps', '-5 lamps'],
  ['It failed—5 times.', '-5 times'],
  ['So 5--3 is eight.', 'So 5-3 is eight'],
  ['Run it with --force now.', 'with -force now'],
  ['When x < 5 we stop.', 'When x > 5 we stop'],
  ['When x ≠ 5 we stop.', 'When x = 5 we stop'],
  ['It costs $420 each.', 'It costs 420 each'],
  ['It costs $420 each.', 'It costs €420 each'],
  ['It rose 5% in May.', 'It rose 5 in May'],
  ['Give 5 mg daily.', 'Give 5 g daily'],
  ['It draws 5 mW at rest.', '5 MW at rest'],
  ['OUTPUT OF 5 MW\n', 'Output of 5 mW'],
  ['The rate is [A][B] here.', 'rate is [A] here'],
  ['Peak:\n5 MW\n', 'Peak: 5 mW'],
  ["A 5' pole fell.", 'A 5" pole fell'],
  ["Then f'(x) is zero.", "Then f''(x) is zero"],
  ['So 2*3*4 is the size.', 'So 234 is the size'],
  ['So x**2 + y**2 is the size.', 'So x*2 + y*2 is the size'],
  ['So a * b * c is the size.', 'So a b c is the size'],
  ['Pass *args and **kwargs on.', 'Pass args and kwargs on'],
  ['Set max_line_length first.', 'Set maxlinelength first'],
  ['Set max_line_length first.', 'Set max line length first'],
  ['Call `__init__` first.', 'Call init first'],
  ['Read cell[i][j] first.', 'Read celli first'],
  ['As shown [1][2] before.', 'As shown 1 before'],
]);

refuses('a match that starts or ends inside a word or a number', [
  ['It was insignificant here.', 'significant here'],
  ['It was **in**significant here.', 'significant here'],
  ['It was in-\nsignificant here.', 'significant here'],
  ['It was in\u00ADsignificant here.', 'significant here'],
  ['The lamp is useless.', 'The lamp is use'],
  ['The lamp is use-\nless.', 'The lamp is use'],
  ['A non-toxic paint.', 'toxic paint'],
  ['It is sugar-free.', 'It is sugar'],
  ["They can't sail.", 'They can'],
  ['They can’t sail.', "They can'"],
  ['Un cafe\u0301.', 'Un cafe'],
  ['Un café.', 'Un cafe'],
  ['The ﬁre spread.', 'ire spread'],
  ['これはガス', 'これはカ'],
  ['항구의 불빛', '항구의 불비'],
  ['Up 15% in May.', '5% in May'],
  ['Up -5% in May.', '5% in May'],
  ['Up −5% in May.', '5% in May'],
  ['Down to -$5 a share.', '$5 a share'],
  ['It costs $420 each.', '420 each'],
  ['In <5 cases.', '5 cases'],
  ['It rose 5% in May.', 'It rose 5'],
  ['It rose 5 % in May.', 'It rose 5'],
  ['It took 1.5 hours.', 'It took 1'],
  ['It took 1.5 hours.', 'It took 1.'],
  ['It took 1.5 hours.', '5 hours'],
  ['Give .5 mg daily.', '5 mg daily'],
  ['We saw 9,000 birds.', 'We saw 9'],
  ['We saw 9 000 birds.', 'We saw 9'],
  ['Wait 5–10 days.', '10 days'],
  ['Add 3/4 cup.', '4 cup'],
  ['About 10² fell.', 'About 10'],
  ['About 10^-3 fell.', 'About 10'],
  ['It covers 5 km².', 'It covers 5 km'],
  ['It moves at 5 m/s.', 'It moves at 5 m'],
  ['It is written in C++.', 'written in C'],
  ['共有十五盏灯', '五盏灯'],
  ['花费5万元', '花费5'],
  ['The 🌊 came.', 'The \uD83C'],
]);

refuses('words joined or split', [
  ['Help is nowhere today.', 'Help is now here today'],
  ['Help is now here today.', 'Help is nowhere today'],
  ['Help is now\nhere today.', 'Help is nowhere today'],
  ['Help is now-\nhere today.', 'Help is now here today'],
  ['They will re-sign today.', 'They will resign today'],
  ['They will resign today.', 'They will re-sign today'],
  ['Rows 10 20 failed.', 'Rows 1020 failed'],
  ['아버지가 방에 있다', '아버지 가방에 있다'],
]);

refuses('two places spliced', [
  ['There is no warranty for it.', 'There is ... warranty for it'],
  ['There is no warranty for it.', 'There is … warranty'],
  ['There is no warranty for it.', 'There is [...] warranty'],
  ['Lamps failed. Birds fell. Costs rose.', 'Lamps failed. Costs rose.'],
]);

refuses('a near match, or no words at all', [
  ['The committee approved the plan.', 'The comittee approved the plan'],
  ['The committee approved the plan.', 'committee plan approved'],
  ['Wait... - “so” be it.', ''],
  ['Wait... - “so” be it.', '...'],
  ['Wait... - “so” be it.', ' - '],
]);

describe('the chunks given to the model', () => {
  const text = 'Lamps were insignificant. Birds fell at night. Costs rose 15%.';
  const from = (first, last) => ({
    start: text.indexOf(first),
    end: text.indexOf(last) + last.length,
  });

  test('text outside them is not found', () => {
    const given = [from('Birds', 'night.')];
    expect(excerptFor(text, 'Costs rose', given)).toBeNull();
    expect(excerptFor(text, 'at night. Costs', given)).toBeNull();
    expect(excerptFor(text, 'fell at night', given)).toBe('fell at night');
  });

  test('chunks that touch or overlap are one stretch, in any order', () => {
    const touching = [from(' at night', 'rose'), from('Lamps', 'fell')];
    const overlapping = [from('Lamps', 'fell at'), from('fell', 'rose')];
    for (const given of [touching, overlapping]) {
      expect(excerptFor(text, 'Birds fell at night', given)).toBe(
        'Birds fell at night',
      );
    }
  });

  test('chunks with text between them are not joined', () => {
    const given = [from('Lamps', 'fell'), from(' Costs', '15%')];
    expect(excerptFor(text, 'Birds fell Costs rose', given)).toBeNull();
    expect(excerptFor(text, 'fell at night. Costs', given)).toBeNull();
  });

  test('a word or number that goes on past a chunk is not whole', () => {
    const given = [from('significant', 'rose 1')];
    expect(excerptFor(text, 'significant. Birds fell', given)).toBeNull();
    expect(excerptFor(text, 'Costs rose 1', given)).toBeNull();
  });

  test('end punctuation outside the chunk stays out of the range', () => {
    const given = [from('Birds', 'night')];
    expect(excerptFor(text, 'fell at night.', given)).toBe('fell at night');
  });

  test('a repeated phrase is found in the chunk that was given', () => {
    const twice = 'It failed again. It failed again.';
    expect(
      locateQuote(textFile(twice), [{ start: 17, end: 33 }], 'It failed'),
    ).toEqual([{ start: 17, end: 26 }]);
  });

  test('every place is given, in order', () => {
    const source = textFile(
      'It failed. So it\nfailed. Unit failed. It failed.',
    );
    const given = [
      { start: 38, end: 48 },
      { start: 0, end: 37 },
    ];
    expect(locateQuote(source, given, 'it failed').map(p => p.start)).toEqual([
      0, 14, 38,
    ]);
  });
});

describe('a printed page', () => {
  const source = markedPdf([
    'Each berth costs $450⟦noteMark:²⟧ a year and covers 12 m² of water. It is ⟦struck:not ⟧open. We found no sign that the old tim-\n\n⟦footnote:² The fee was set in 2019.⟧\n\n⟦aside:Page 1⟧',
    '⟦aside:Harbor Survey⟧\n\nber pier is safe, and we planted\n\n⟦aside:12⟧\n\nseedlings there.',
  ]);

  test.each([
    ['no sign that the old timber pier is safe', /^no sign[^]+is safe$/],
    ['we planted seedlings', /^we planted\s+12\s+seedlings$/],
    ['costs $450 a year', /^costs \$450² a year$/],
    ['costs $450² a year', /^costs \$450² a year$/],
    ['Each berth costs $450', /^Each berth costs \$450$/],
    ['It is open', /^It is not open$/],
    ['The fee was set in 2019.', /^The fee was set in 2019\.$/],
  ])('has %j', (quote, excerpt) => {
    expect(excerptsOf(source, quote)).toEqual([expect.stringMatching(excerpt)]);
  });

  test.each([
    'planted 12 seedlings',
    'Harbor Survey',
    'Page 1',
    'ber pier is safe',
    'the old tim',
    'tim- ² The fee was set',
    'costs $4502 a year',
    'covers 12 m of water',
    'It is not open',
  ])('lacks %j', quote => {
    expect(excerptsOf(source, quote)).toEqual([]);
  });

  test('has no quote that runs on into a page that was not given', () => {
    const given = [{ start: 0, end: source.pageStarts[1] }];
    expect(excerptsOf(source, 'the old timber pier', given)).toEqual([]);
  });
});
