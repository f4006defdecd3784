import { continentalFigures } from '../figures';
import { rolesOf, type Lexicon } from './lexicon';

export const GERMAN: Lexicon = {
  grammar: 'european',
  respell: continentalFigures,
  endings: [[/^(?!nächs|letz).{2,}[sß]te[mnrs]?$/, 'narrowing']],
  roles: rolesOf({
    telltale: 'und das dem der ist mit von für auf ein im zum zur sich',
    determiner: `der die das den dem des ein eine einen einem einer eines dieser
      diese dieses diesem diesen seiner seinem seinen ihrer ihrem ihren`,
    pronoun:
      'er sie es ihm ihn ihr ihre seine dies diese dieser dort dabei dafür',
    spare: 'auch außerdem zudem jedoch daher deshalb schließlich zum_beispiel',
    degree: 'bereits schon sehr deutlich einstimmig',
    preposition: `ab in im an am auf aus bei beim mit nach seit von vom vor zum zur
      für durch über unter um entlang während wegen trotz innerhalb gegenüber`,
    scoping: 'bei beim für mit unter',
    among: 'bei für unter',
    threshold: 'über unter',
    terms: 'bei mit unter für nach',
    binding: 'der des von dass als',
    opener: 'weil da nachdem obwohl während sodass darunter einschließlich',
    and: 'und aber sowie',
    contrast: 'aber doch während obwohl sondern',
    figure: 'zwei drei vier fünf sechs sieben acht neun zehn hälfte',
    auxiliary: 'ist sind war waren hat haben hatte wird werden wurde wurden',
    modal: 'kann können darf dürfen muss müssen sollte sollten',
    saying: 'sagte sagt erklärte',
    label: 'zusammenfassung fazit ergebnis',
    negation: `nicht kein keine keinen keinem keiner keines nie niemals niemand
      nichts ohne weder kaum selten wenige keineswegs`,
    condition: `wenn falls sofern soweit solange sobald außer ausgenommen ob bis
      vorausgesetzt vorbehaltlich angenommen es_sei_denn fall falle`,
    hedge: `nur lediglich oder pro je statt anstatt höchstens mindestens laut
      zufolge angeblich mutmaßlich vermutlich wahrscheinlich vielleicht offenbar
      möglicherweise voraussichtlich teilweise meist oft zunächst ansicht angaben
      meinung auffassung aussage einschätzung schätzungen zustimmung genehmigung
      ausnahme bedingung voraussetzung umständen regel durchschnitt theorie soll
      sollen sei seien habe wäre würde könnte sagt sagte sagen behauptet
      behaupten meint meinen glaubt glauben heißt so falsch ? |`,
    narrowing: 'alle jeder jede jedes nur einzige gegen zwischen verboten',
  }),
};

export const FRENCH: Lexicon = {
  grammar: 'european',
  respell: continentalFigures,
  endings: [[/..raie?n?t$/, 'hedge']],
  roles: rolesOf({
    telltale: 'et est une du pas au aux qui été ont sur',
    determiner: 'le la les l un une ce cet cette ces son sa ses leur leurs',
    pronoun: 'il elle ils elles lui son sa ses leur leurs cela ce cette y',
    spare:
      'également cependant toutefois donc enfin en_outre en_effet par_exemple',
    degree: 'déjà très nettement fortement',
    preposition: `à au aux de d du des dans en sur sous avec par pour chez parmi
      pendant durant depuis après avant vers malgré lors grâce_à`,
    scoping: 'chez parmi pour avec en sous de d',
    among: 'parmi pour',
    terms: 'avec sous pour après sur',
    binding: 'de d du des que qu qui dont',
    opener: 'car parce puisque qui dont notamment y_compris tandis alors_que',
    and: 'et mais',
    contrast: 'mais tandis alors_que',
    figure: 'deux trois quatre cinq six sept huit dix moitié',
    auxiliary: 'est sont était a ont avait sera seront été',
    modal: 'peut peuvent doit doivent pourra devra',
    saying: 'dit a_dit a_déclaré',
    label: 'résumé conclusion résultats',
    negation: `ne n pas non jamais aucun aucune rien personne sans ni guère peu
      rarement`,
    condition: `si s_'_il s_'_ils sauf lorsque lorsqu quand à_condition à_moins
      pourvu en_cas sous_réserve tant_que dès_que hormis excepté jusqu chez`,
    hedge: `seulement uniquement ou selon d_'_après au_moins au_plus au_lieu
      en_moyenne en_partie peut-être probablement apparemment prétendument
      souvent parfois avis accord autorisation exception théorie principe dit
      disent dire affirme affirment prétend prétendent estime estiment pense
      pensent déclaré semble paraît faux ? |`,
    narrowing: `tous toutes tout chaque seul seule seuls premier première dernier
      le_plus la_plus les_plus contre entre interdit refusé rejeté`,
  }),
};

export const SPANISH: Lexicon = {
  grammar: 'european',
  respell: continentalFigures,
  endings: [[/..[aei]rían?$|drían?$/, 'hedge']],
  roles: rolesOf({
    telltale: 'el los las y fue más año años',
    determiner: 'el la los las un una unos unas este esta estos estas su sus',
    pronoun: 'él ella ellos ellas su sus esto este esta eso allí',
    spare: 'también además finalmente sin_embargo por_ejemplo por_tanto',
    degree: 'muy notablemente',
    preposition: `a al de del en con por para entre sobre desde durante tras
      hacia mediante bajo después antes pese_a`,
    scoping: 'en con para entre bajo de por',
    among: 'en para entre',
    terms: 'con bajo para tras después',
    binding: 'de del que quien cuyo',
    opener: 'porque ya_que aunque mientras que lo_que incluido incluidos',
    and: 'y pero',
    contrast: 'pero mientras aunque sino',
    figure: 'dos tres cuatro cinco seis siete ocho nueve diez mitad',
    auxiliary: 'es son era fue fueron ha han había será está están',
    modal: 'puede pueden debe deben podrá deberá',
    saying: 'dijo dice explicó',
    label: 'resumen conclusión conclusiones resultados',
    negation: `no nunca jamás ningún ninguno ninguna nadie nada sin ni tampoco
      apenas pocos pocas`,
    condition: `si salvo excepto cuando siempre_que siempre_y_cuando a_menos
      a_condición en_caso con_tal hasta una_vez`,
    hedge: `solo sólo solamente únicamente o u según al_menos como_máximo en_vez
      en_lugar de_media en_parte al_parecer quizá quizás tal_vez probablemente
      posiblemente supuestamente presuntamente a_veces a_menudo opinión juicio
      acuerdo permiso consentimiento autorización excepción teoría principio dice
      dicen dijo afirma afirman afirmó asegura aseguran sostiene sostienen cree
      creen parece falso ? |`,
    narrowing: `todos todas todo cada solo sólo único única primero primera
      último el_más la_más mayor contra entre prohibido prohíbe rechazó`,
  }),
};
