import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('marital status'),
  vocabulary: {
    group: `
      couple(s), singles, singleton(s), newlywed(s), newly wed(s)|weds|married,
      just|recently|happily|legally married, honeymooners, lovebirds,
      husband(s) and|or wife|wives, man and wife, unmarried, unwed, marrieds,
      divorced, divorcee(s), widow(s), widower(s), widowed, cohabiting,
      cohabitating, fiance(s), fiancee(s), bride(s), newly|recently single,
      newly|recently engaged|separated, tied|tie|tying the knot, wedlock,
      marriage certificate|license, proof of marriage, married life,
      after a divorce, through a divorce, living in sin, spouse(s),
      live in partner(s)|boyfriend(s)|girlfriend(s), single life|lifestyle`,
    trait: `single, married, engaged, unattached, wedded`,
  },
  patterns: [],
  exemptions: [
    '[couple] @number|minutes|blocks|miles|steps|hours|days',
    'a|per|every|each [single] guest|owner|visitor|customer|client',
    '[single] owner',
    '[engaged] neighbors|residents|owners',
  ],
};
