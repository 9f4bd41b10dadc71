import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('marital status'),
  vocabulary: {
    group: `
      singleton(s), newlywed(s), newly wed(s)|weds|married, honeymooners,
      man and wife, unmarried, unwed, marrieds, divorcee(s), widower(s),
      widowed, cohabiting, cohabitating, fiance(s), fiancee(s),
      newly|recently single, newly|recently engaged|separated, wedlock,
      marriage certificate|license, proof of marriage, married life,
      after a divorce, through a divorce, living in sin, single life|lifestyle,
      wedded bliss, planning a|their wedding, marital, bachelorhood,
      legally wed, never married, divorcing, recently wed, betrothed,
      marriage minded, for mr . and mrs, for mr and mrs, couples,
      just|recently|legally married`,
    mention: `
      singles, divorced, divorce, spouse(s), bride(s),
      husband(s) and|or wife|wives, widow(s), lovebirds, boyfriend(s),
      girlfriend(s), tied|tie|tying the knot, couple, happily married`,
    trait: `single, married, engaged, unattached, wedded`,
  },
  patterns: ['they|who are|be [married|single] =.|,|and|or'],
  exemptions: [
    'a|per|every|each [single] guest|owner|visitor|customer|client',
    // "not a single neighbor", "every single resident"
    'not|without|never a [single]',
    'every [single]',
    // "A single buyer may purchase both lots"
    'a [single] buyer|purchaser|tenant|investor ~both|together|entire|whole|split|package|parcels|lots|units',
    '[engaged] neighbors|residents|owners|members|in|with',
    // "The owner engaged engineers"
    'has|have|had|we|owner|owners|seller|sellers|agent [engaged]',
    // "The design couples wood with stone"
    'design|layout|plan|home|house|@object|it|that [couples] @word{1,4} with',
  ],
};
