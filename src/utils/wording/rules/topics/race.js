import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('race or color'),
  vocabulary: {
    group: `
      caucasians, asians, african|asian|native americans, american indians,
      pacific islanders, anglos, minorities, nonwhite(s), non white(s),
      interracial, biracial, multiracial, mixed race, racially,
      racial makeup|mix|composition|balance, same|own|one|certain race,
      people|person(s)|families|buyers|residents|tenants|renters of color,
      light|dark|fair|brown|lighter|darker skinned,
      neighbors|people who look like you, your|our|their own kind, racial,
      people of the same color, white flight`,
    mention: `
      light|dark|fair|lighter|darker complexion(s)|complexioned|skin,
      skin color|tone, skin colour`,
    identity: `
      white, black, caucasian, asian, african, african|asian|native american,
      afro american|caribbean, pacific islander, indigenous, anglo, anglo saxon,
      aryan, oriental, minority, bipoc, segregated`,
    trait: `brown, colored`,
    colorNoun: `whites, blacks`,
  },
  patterns: [
    // "Whites only"
    'no|only|@exclusion|@preference [@colorNoun] ^@object|colors|tones|grays',
    '[@colorNoun] @be? @preferred|@rejected ^@object|colors|tones|grays',
    // "an integrated neighborhood"
    '[integrated|diverse] neighborhood|community|neighbors|population !@object',
    '@area|street|building @auxiliary|@be|@negation{1,4} [integrated]',
  ],
  exemptions: [],
};
