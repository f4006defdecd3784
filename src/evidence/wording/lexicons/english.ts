import { englishFigures } from '../figures';
import { rolesOf, type Lexicon } from './lexicon';

const RESPELLINGS: [RegExp, string][] = [
  [/\bcan(?:'t|not)\b/gi, 'can not'],
  [/\bwon't\b/gi, 'will not'],
  [/n't\b/gi, ' not'],
  [/\b'll\b/g, ' will'],
  [/\b're\b/g, ' are'],
  [/\b've\b/g, ' have'],
  [/\b'm\b/g, ' am'],
  [/\b(it|that|there|here|he|she|what)'s\b/gi, '$1 is'],
  [/\bgonna\b/g, 'going to'],
  [/\bwanna\b/g, 'want to'],
  [/\bas (?=compared (?:to|with)\b)/g, ''],
  [/\bevery single\b/g, 'every'],
];

export const ENGLISH: Lexicon = {
  grammar: 'english',
  respell: text =>
    englishFigures(
      RESPELLINGS.reduce((all, pair) => all.replace(...pair), text),
    ),
  endings: [
    [/...ing$|.[^e]ed$|agreed$/, 'participle'],
    [/^(?!inter|for|requ|prot|harv|sugg|inv|arr|cont).{3,}est$/, 'narrowing'],
  ],
  roles: rolesOf({
    telltale: `the and not you she it of by in is was are has had its our for`,
    article: 'the a an',
    indefinite: 'a an',
    determiner: `this these those its his her their our my your each every all
      both several another last next`,
    pronoun: `he she it they him her them his its their this these those such
      there former latter`,
    spare: `also however moreover furthermore additionally therefore thus hence
      consequently nevertheless nonetheless meanwhile indeed finally notably
      importantly interestingly surprisingly unfortunately fortunately
      actually basically then hereby thereby
      uh um er hmm mm oh ah okay ok yeah anyway you_know i_mean of_course
      in_addition in_fact in_particular in_conclusion in_summary in_short
      in_contrast by_contrast in_turn in_order as_a_result for_example
      for_instance on_the_other_hand taken_together as_expected in_this_paper in_this_study
      in_this_work in_this_article in_this_report in_the_present_study`,
    degree: `very really simply obviously clearly certainly definitely highly
      specifically greatly significantly substantially considerably markedly
      dramatically sharply strongly successfully unanimously quickly slowly
      suddenly carefully quietly immediately already recently currently again
      entire whole various at_once shortly soon
      novel now later afterwards eventually subsequently`,
    preposition: `in on at by for from to of with within into onto over under
      above below across along around among between through throughout during
      near beside behind inside outside toward towards via upon about up down
      than like using after before since despite as due_to because_of thanks_to
      contrary_to together_with along_with unlike
      off beyond beneath opposite out_of regarding involving
      owing_to amid following ahead_of alongside`,
    scoping: 'in on at for of with among during under',
    among: 'in among for',
    threshold: 'over under above below than',
    terms: 'with under on upon for during after before while where as between',
    binding: 'of that which who whom whose where than',
    opener: `because since after before while whereas although though as so
      so_that which who whom whose where including such_as especially
      particularly namely as_well_as compared_with compared_to`,
    time: `today yesterday tomorrow overnight early late earlier last next this here first
      second third overall monday tuesday wednesday thursday friday saturday
      sunday`,
    period: `hour hours minutes decade decades
      year years month months week weeks day days morning afternoon evening
      night spring summer autumn winter ago twice times daily`,
    and: 'and but yet so as_well_as',
    contrast: 'but yet while whereas although though',
    figure: 'half quarter majority minority many some much more less fewer',
    auxiliary: 'is are was were am be been has have had do does did will',
    modal: `may might can could must shall should would ought required allowed
      permitted entitled eligible`,
    finding: `find finds found show shows showed shown demonstrate demonstrates
      demonstrated reveal reveals revealed confirm confirms confirmed conclude
      concludes concluded observe observed`,
    saying: `said says stated states noted notes explained explains mentioned
      mentions added adds remarked reported reports suggested suggests thinks
      thought believes believed`,
    label: `abstract summary background objective objectives methods results
      findings conclusion conclusions note decision well yes right`,
    negation: `not no never none nobody nothing nowhere neither nor
      hardly barely scarcely rarely seldom few unable unlikely impossible`,
    condition: `if unless until when whenever once whether provided providing
      assuming suppose supposing imagine depending otherwise except excluding
      as_long_as so_long_as in_case in_the_event on_condition subject_to
      to_the_extent insofar barring pending permitting contingent conditional`,
    hedge: `vitro vivo silico negatively adversely poorly badly weakly slightly
      marginally briefly provisionally tentatively conditionally nominally
      annually yearly monthly weekly hourly exclusively merely
      plus minus knowledge proposal film story legend version error mistake
      unclear uncertain without only solely or either per instead rather apart_from other_than
      at_least at_most at_best at_worst at_first up_to on_average in_part
      in_some for_some in_most in_many in_certain in_rare in_general a_few
      a_little almost nearly on_paper at_times so_far for_now combined together jointly
      perhaps maybe possibly probably likely potentially ideally partly
      partially mostly mainly usually typically generally often sometimes
      occasionally temporarily initially originally formerly previously
      so-called suspected apparent possible probable potential proposed planned
      expected estimated projected predicted forecast intended attempted failed
      would-be theoretical simulated preliminary provisional draft fake mock toy
      replica former deputy vice acting average median minimum maximum
      theory principle scenario simulation simulations assumption hypothesis
      view lie case cases conditions absence presence subgroup subset exception
      consent permission approval eyes suggest suggests suggested indicate
      indicates hope hopes seem seems appear appears`,
    doubt: `as_far_as judging tell hoax illusion exaggerated doubt doubts
      doubtful questionable according_to allegedly reportedly supposedly purportedly apparently
      seemingly presumably arguably theoretically hypothetically falsely wrongly
      mistakenly incorrectly alleged supposed purported hypothetical fictional
      imaginary unconfirmed unproven unverified disputed false untrue wrong
      incorrect insignificant nonsignificant non-significant retracted withdrawn
      overturned refuted disproved debunked cancelled canceled opinion belief
      myth rumour rumor dream joke critics opponents sceptics skeptics
      supporters proponents say says said claim claims claimed allege alleges
      argue argues argued believe believes believed think thinks thought insist
      insists insisted assert asserts asserted contend contends suspect fear
      fears feared hoped warn warns warned expects assume assumes assumed deny
      denies denied told wrote reckon reckons respectively ? |`,
    narrowing: `without all every any anyone anything everyone those only first second
      third last most least best worst sole against too between combination
      mixture sum difference ratio fail fails failed refuse refuses
      refused decline declined reject rejects rejected deny denies denied ban
      bans banned prohibit prohibits prohibited forbid forbids forbidden illegal
      prevent prevents prevented avoid avoids avoided oppose opposes opposed
      stop stops stopped lack lacks lacked means defined`,
  }),
};
