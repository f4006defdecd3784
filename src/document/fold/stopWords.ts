import { stopwords as danish } from '@orama/stopwords/danish';
import { stopwords as dutch } from '@orama/stopwords/dutch';
import { stopwords as english } from '@orama/stopwords/english';
import { stopwords as french } from '@orama/stopwords/french';
import { stopwords as german } from '@orama/stopwords/german';
import { stopwords as italian } from '@orama/stopwords/italian';
import { stopwords as norwegian } from '@orama/stopwords/norwegian';
import { stopwords as portuguese } from '@orama/stopwords/portuguese';
import { stopwords as russian } from '@orama/stopwords/russian';
import { stopwords as swedish } from '@orama/stopwords/swedish';

/**
 * Words that recur in any text, whatever its subject, by language with English
 * first. Snowball's lists lack some question words. The library's lists for
 * Spanish, Arabic and Turkish hold nouns such as "agreement", so ours stand in.
 */
export const STOP_WORD_LISTS: string[][] = [
  [...english, 'a also just many much whether whose'],
  [...german, 'dass wann warum wem wen wer weshalb wieso wurde wurden'],
  [...french, 'combien comment lequel laquelle pourquoi quand quoi'],
  [...italian, 'cosa quali quando'],
  [...portuguese, 'onde porque quais quanto quantos quantas'],
  [...dutch, 'hoeveel waar waarom wanneer welk welke'],
  [...swedish],
  [...danish, 'hvem hvilke hvilken hvordan hvorfor hvornår'],
  [...norwegian],
  [...russian, 'каком какие каких каким какое какую каков почему сколько'],
  [
    'a al como con cual cuales cuando cuanta cuantas cuanto cuantos de del donde',
    'el ella ellos en entre era es esa ese eso esta estan este esto fue fueron ha',
    'han hay la las le les lo los mas me mi muy ni no nos o para pero por porque',
    'que quien quienes se ser si sin sobre son su sus tambien un una unos y ya',
  ],
  [
    'أن أو أي أين إلى التي الذي بعد بين ثم ذلك على عن في قد كان كانت كم كيف لا لم',
    'لماذا ما ماذا متى مع من هذا هذه هل هو هي و',
  ],
  ['bir bu da de hangi için ile kaç kim mi mu nasıl ne neden nedir nerede ve'],
];

/** The words with which Chinese, Japanese and Korean ask, which no space sets apart. */
export const UNSPACED_QUESTION_WORDS =
  /[为為]?什[么麼](?:时候|時候)?|怎[么麼样樣]+|哪[里裡个個些]?|多少|如何|[谁誰吗嗎呢的是]|いつ|どこ|なぜ|[でま]すか|언제|어디|무엇|누구/g;
