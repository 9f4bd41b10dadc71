import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('sex or gender'),
  vocabulary: {
    group: `
      man, men, woman, women, lady, ladies, gentleman, gentlemen, gents,
      guy(s), gal(s), girl(s), boy(s), dude(s), bro(s), male(s), female(s),
      bachelor(s), bachelorette(s), businessman, businessmen, businesswoman,
      businesswomen, housewife, housewives, coeds, sorority sisters,
      fraternity brothers, transgender, cisgender, nonbinary, non binary,
      fairer sex, same|one|single gender, single sex, wife, wives, husband(s),
      hubby, fellas, all girl|boy, man|lady of the house, sisterhood,
      brotherhood, gender preference`,
    trait: `trans, cis, masculine, feminine`,
  },
  patterns: ['[she|he] will|would love|adore|appreciate|enjoy'],
  exemptions: [
    // "men's and women's locker rooms"
    "[@group] 's? and|or @group 's? @object",
    'restrooms|bathrooms|rooms|showers|facilities for @group? and? [@group]',
  ],
};
