export const SAMPLE_TITLE = 'Dimming the Harbor Lights';

export const SAMPLE_TEXT = `# Dimming the Harbor Lights

This sample is fiction. The town, the trial and every figure in it were invented to show how Citelamp works.

## Overview

For one year, the town of Port Wrenlow tested whether warmer, dimmer street lights could protect its seabirds without making its streets less safe. The trial found that shielded amber lamps cut seabird groundings by 68% and used 41% less electricity, with no measurable rise in accidents or crime. The harbor committee recommends converting the whole waterfront over the next three years, starting with the ferry terminal.

## Why the town acted

About 9,000 pairs of shearwaters nest on the island at the mouth of the bay. Each autumn their young leave the burrows at night and fly toward the brightest part of the horizon, which for most of history was the open sea. Today it is the harbor. The birds circle the lamps until they are exhausted, then drop onto roads and roofs, where they cannot take off again. Cats, cars and cold do the rest.

The problem grew sharply after the town replaced its old sodium lamps with bright white ones. Volunteers had collected about 150 grounded birds in a typical autumn; in the first season under white light they collected 610. Residents of the quayside complained in the same months that the new lamps shone into their bedrooms. The fishing cooperative, on the other hand, warned that darker docks would be dangerous for crews who unload before dawn.

The council did not want to choose between those claims on opinion alone, so it paid for a trial.

## How the trial worked

The committee divided the waterfront into 24 blocks and matched them in pairs by traffic and by distance from the water. A coin toss decided which block in each pair would get new lamps. The other block kept its white lamps and served as the control.

The 12 trial blocks received 180 amber lamps, each with a full shield that stops light from escaping upward. The lamps dimmed to half power between midnight and five in the morning. On the working docks, motion sensors brought them back to full power whenever a person or a vehicle came near.

Volunteers walked every block twice a night through the six weeks of the fledging season, and recorded where they found each bird. Meters logged the electricity used by every lamp. The police and the harbor clinic supplied their records of night-time incidents, and a survey went to every household on the waterfront before and after the change.

## Findings

### Seabirds

Far fewer birds came down under the new lamps. Volunteers found 94 grounded birds on the amber blocks and 294 on the white blocks. The gap appeared in 11 of the 12 pairs, and it was widest on foggy nights around the new moon, when the sea offers the birds almost no light to steer by.

The one exception was the pair beside the ferry terminal, where both blocks did badly. The terminal's floodlights belong to the ferry company and were not part of the trial. Nearly a third of all grounded birds fell within 200 meters of those floodlights.

Speed of rescue mattered as much as the number of falls. Of the birds collected within two hours, 96% flew when they were released the next evening. Of those found after sunrise, only 71% did.

### Energy and cost

The amber blocks used 41% less electricity than their controls. Most of the saving came from dimming after midnight and not from the color, since amber lamps give slightly less light for each watt than white ones do.

Each new lamp cost $420 to buy and install, and saves about $60 a year in power and maintenance. At today's prices a lamp pays for itself in seven years, well inside its expected life of fifteen. Converting the remaining 520 waterfront lamps would cost $218,400.

### Safety

The records show no sign that the dimmer streets were more dangerous. There were 17 night-time incidents on the amber blocks and 19 on the white blocks, counting falls, collisions and thefts together. The numbers are small, so the trial could have missed a modest change in either direction.

Dock crews reported one real fault. In heavy rain the motion sensors took up to four seconds to respond, which is long enough for a worker to step from a lit deck onto a dark ladder. The supplier changed the sensors' setting in the fifth month, and no crew reported the delay again. Crews also said that color-coded ropes and valves are harder to tell apart under amber light.

### What residents thought

Support grew once people had lived with the change. Before the trial, 44% of waterfront households favored dimmer lighting; afterward, 73% did. The benefit that they named most often was better sleep, followed by being able to see the stars from the quay.

Older residents were the least convinced. Among people over seventy, two in five said that the steps behind the fish market had become harder to see. An inspection confirmed that the shields leave the lowest steps in shadow.

### Other wildlife

Students from the harbor school hung insect traps under six lamps of each kind on one night a month. Traps under amber lamps caught about half as many moths as traps under white ones. Bats, which had hunted around the white lamps, spread out along the shore instead. Nobody planned the trial to answer these questions, so the committee treats both results as hints for later work.

A meter on the island measured the glow of the town each clear night. Skyglow fell by 12%, although only about a quarter of the waterfront's lamps had been changed.

### Local business

Shop and restaurant owners had feared that a darker quay would drive evening customers away. Counts of people on foot between eight and eleven at night were the same on both kinds of block. Three restaurants asked to keep the amber lamps when the trial ended, because diners stayed longer at outdoor tables with fewer insects around them. One boat hire firm said that its sign had become hard to read from the road, and it was allowed a small shielded light of its own.

## Limits of the study

The trial covered a single fledging season, and that autumn was foggier than usual. A clear year would probably bring fewer groundings on both kinds of block. Some birds that passed over the amber blocks may simply have come down on the white blocks next door, which would make the benefit look larger than it is. Only a full conversion can settle that question.

The new lamps changed color, shielding and brightness all at once, so the trial cannot say which of the three matters most to the birds. Volunteers could also see which kind of block they were searching, although every team followed the same route at the same pace.

Just over half of the households answered both surveys. People with strong views are more likely to reply than people with none.

## Recommendation

The committee voted eight to one to convert the entire waterfront to shielded amber lamps within three years. The dissenting member supported the aim but wanted a second season of data before the money is committed. The committee judged that waiting would cost several hundred more birds, and that the energy saving justifies the work even if the benefit to wildlife turns out to be half of what was measured.

The ferry terminal should come first, because no other single change would save as many birds.

## Action items

- The harbor office will ask the ferry company to shield its floodlights before the next fledging season begins on September 15.
- The public works department must install low handrail lights on the fish market steps by March 31.
- The fishing cooperative will add raised markings to color-coded ropes and valves by the end of May.
- The town treasurer will put $72,800 in each of the next three budgets for new lamps.
- The volunteer coordinator should recruit 20 more searchers, so that a third patrol can run before sunrise.
- The committee will publish a second year of bird counts and incident records next December.

## Terms used in this report

- Fledging season: the weeks in which young birds leave the nest and fly for the first time.
- Grounding: the forced landing of a seabird that has been disoriented by artificial light.
- Full shield: a hood that keeps all of a lamp's light below the horizontal.
- Control block: a block that was left unchanged, so that it can be compared with a trial block.
- Skyglow: the brightening of the night sky by light that escapes upward from a town.
- Payback period: the time that a lamp's savings take to equal what it cost.
`;
