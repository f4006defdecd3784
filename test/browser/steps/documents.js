const { makePdf } = require('../../support/makePdf');

const ORCHARD_PAGES = [
  'The orchard trial compared three ways of protecting apple blossom from late frost. Sprinklers saved more fruit than fans or heaters did. Each method was tried on four rows of trees over two springs.',
  'Frost came on nine nights in all. Sprinkled rows kept 87% of their blossom, while heated rows kept 64%. The fans helped only when warmer air lay just above the trees.',
  'Water use was the main drawback. The growers will dig a second pond before next March. They expect the work to pay for itself within five harvests.',
];

const orchardPdf = async () => ({
  name: 'Orchard frost trial.pdf',
  content: await makePdf(ORCHARD_PAGES),
});

const reply = (...claims) =>
  JSON.stringify(claims.map(([quote, claim]) => ({ quote, claim })));

const ORCHARD_REPLY = reply(
  [
    'Sprinklers saved more fruit than fans or heaters',
    'Sprinklers were the best guard against frost.',
  ],
  ['The growers will dig a second pond', 'More water storage is planned.'],
  [
    'Sprinkled rows kept 87% of their blossom',
    'Most sprinkled blossom survived.',
  ],
);

const INVENTED_CLAIM = [
  'visitor numbers doubled within a year',
  'Tourism doubled during the trial.',
];

/** A summary of the bundled sample, with one claim that the sample does not back. */
const SAMPLE_REPLY = reply(
  [
    'shielded amber lamps cut seabird groundings by 68%',
    'Amber street lamps protected seabirds without making streets less safe.',
  ],
  ['a lamp pays for itself in seven years', 'The new lamps repay their cost.'],
  ['afterward, 73% did', 'Residents came to favor dimmer light.'],
  [
    'convert the entire waterfront to shielded amber lamps',
    'The whole waterfront will be converted.',
  ],
  INVENTED_CLAIM,
);

const FIELD_NOTES = {
  name: 'Field notes.txt',
  content:
    'Data came from two gauges on the river.\n\nThe first gauge lost its data in May, so the data from the second was used.\n\nAll data is kept at the station.\n',
};

/** Numbered paragraphs that differ enough for each to be quoted alone. */
function longLog(entries) {
  const places = [
    'north ridge',
    'salt marsh',
    'old quarry',
    'birch wood',
    'river mouth',
  ];
  const finds = [
    'herons nesting',
    'otter tracks',
    'orchids in flower',
    'fresh badger setts',
    'migrating geese',
    'fallen oaks',
    'rare beetles',
  ];
  const paragraphs = Array.from({ length: entries }, (_, i) => {
    const place = places[i % places.length];
    return `On day ${i + 1} the survey team recorded ${finds[i % finds.length]} at the ${place}. They counted ${100 + i} signs of them before the light failed, and walked back to camp along the ${places[(i + 2) % places.length]}.`;
  });
  return { name: 'Survey log.txt', content: paragraphs.join('\n\n') };
}

module.exports = {
  FIELD_NOTES,
  INVENTED_CLAIM,
  longLog,
  ORCHARD_REPLY,
  orchardPdf,
  reply,
  SAMPLE_REPLY,
};
