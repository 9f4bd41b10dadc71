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
      single life|lifestyle, mr . and mrs, mr and mrs, boyfriend(s),
      girlfriend(s), wedded bliss, planning a|their wedding, marital,
      bachelorhood, legally wed, after the wedding, never married, divorcing,
      divorce, recently wed, betrothed, wedding ring(s), marriage minded`,
    trait: `single, married, engaged, unattached, wedded`,
  },
  patterns: ['they|who are|be [married|single] =.|,|and|or'],
  exemptions: [
    'a|per|every|each [single] guest|owner|visitor|customer|client',
    '[engaged] neighbors|residents|owners',
  ],
};
