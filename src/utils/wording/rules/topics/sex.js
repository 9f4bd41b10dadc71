import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('sex or gender'),
  vocabulary: {
    group: `
      bachelorette(s), businessman, businessmen, businesswoman, businesswomen,
      housewife, housewives, coeds, sorority sisters, fraternity brothers,
      transgender, cisgender, nonbinary, non binary, fairer sex,
      same|one|single gender, single sex, fellas, all girl|boy,
      man|lady of the house, gender preference, handyman|handy husband(s), men,
      women, gentlemen, males, females`,
    mention: `
      man, woman, lady, ladies, gentleman, gents, guy(s), gal(s), girl(s),
      boy(s), dude(s), bro(s), bachelor(s), wife, wives, husband(s), hubby,
      sisterhood, brotherhood, male, female`,
    trait: `trans, cis, masculine, feminine`,
  },
  patterns: ['[she|he] will|would love|adore|appreciate|enjoy'],
  exemptions: [
    // "men's and women's locker rooms"
    "[@group|@mention] 's? and|or @group|@mention 's? @object",
    'restrooms|bathrooms|rooms|showers|facilities for @group|@mention? and? [@group|@mention]',
  ],
};
