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

/** A model's reply, from pairs of a quote (or several) and its claim. */
const reply = (...claims) =>
  claims
    .map(([quotes, claim]) =>
      JSON.stringify({ quotes: [quotes].flat(), claim }),
    )
    .join('\n');

const ORCHARD_LEAD = 'Sprinklers saved more fruit than fans or heaters.';
const ORCHARD_REPLY = reply(
  ['Sprinklers saved more fruit than fans or heaters', ORCHARD_LEAD],
  [
    'Sprinkled rows kept 87% of their blossom',
    'Sprinkled rows kept 87% of their blossom.',
  ],
  [
    'The growers will dig a second pond',
    'Growers will dig a second pond before next March.',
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
    'The trial found that shielded amber lamps cut seabird groundings by 68%.',
  ],
  [
    'a lamp pays for itself in seven years',
    "At today's prices a lamp pays for itself in seven years.",
  ],
  ['afterward, 73% did', 'Residents came to favor dimmer light.'],
  [
    'convert the entire waterfront to shielded amber lamps',
    'The committee voted to convert the entire waterfront to shielded amber lamps within three years.',
  ],
  INVENTED_CLAIM,
);

const CLASSROOM_PAGES = [
  'Twelve schools tried three ways of keeping classrooms cool. In the trial, outside blinds gave the hottest classrooms the most relief for their cost.',
  'Each room had a sensor on its inner wall. Rooms with blinds were 2.8 degrees cooler at noon than the bare rooms next door. The gap lasted into the evening.',
  'Ceiling fans cooled the front desks, and their motors hummed through lessons. Painted roofs need a fresh coat every six years.',
  'Eight in ten teachers said that afternoon lessons had become easier. Caretakers found the blinds simple to mend.',
  'The board met in June. The school board will fit blinds to 300 classrooms by 2031, starting on the top floors of the oldest buildings. It is a big job. A crew of two is to go to a new site on each day of the week. If it is wet, they are to put it off to the next dry day. No one has to be in. The keys are to be left in a box by the gate, and put back at the end of the day. A room is to be out of use for an hour or so. If a blind is bent or slow to roll up, the crew is to swap it at no cost.',
];

/** As text unless a test needs its pages, since a PDF takes longer to import. */
const classrooms = async paged =>
  paged
    ? { name: 'Cooler Classrooms.pdf', content: await makePdf(CLASSROOM_PAGES) }
    : { name: 'Cooler Classrooms.txt', content: CLASSROOM_PAGES.join('\n\n') };

/** The third has two quotes, and the fourth's wording is not borne out. */
const CLASSROOM_CLAIMS = [
  [
    'outside blinds gave the hottest classrooms the most relief',
    'Outside blinds gave the hottest classrooms the most relief for their cost.',
  ],
  [
    '2.8 degrees cooler at noon',
    'Rooms with blinds were 2.8 degrees cooler at noon than bare rooms next door.',
  ],
  [
    ['Ceiling fans cooled the front desks', 'a fresh coat every six years'],
    'Ceiling fans cooled the front desks, and painted roofs need a fresh coat every six years.',
  ],
  ['afternoon lessons had become easier', 'All teachers loved the blinds.'],
  [
    'will fit blinds to 300 classrooms by 2031',
    'The school board will fit blinds to 300 classrooms by 2031, starting on the top floors.',
  ],
];

/** Its lines break inside the same two phrases at different words. */
const tidePdf = async () => ({
  name: 'Tides.pdf',
  content: await makePdf([
    'In the first year of our records the\nhighest spring tide came, and the sea\nwall held until the morning.',
    'In the second of our years the highest\nspring tide came a month late.',
    'In the third year the highest spring\ntide was mild, and the sea wall held.',
  ]),
});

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
  CLASSROOM_CLAIMS,
  classrooms,
  FIELD_NOTES,
  INVENTED_CLAIM,
  longLog,
  ORCHARD_LEAD,
  ORCHARD_REPLY,
  orchardPdf,
  reply,
  SAMPLE_REPLY,
  tidePdf,
};
