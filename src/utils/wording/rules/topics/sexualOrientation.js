import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('sexual orientation'),
  vocabulary: {
    group: `
      gays, lesbian(s), homosexual(s), heterosexual(s), bisexual(s), straights,
      same|opposite sex, gayborhood, alternative lifestyle(s),
      traditional marriage(s)`,
    identity: `gay, queer, lgbt, lgbtq, lgbtqia, lgbt|lgbtq|lgbtqia plus`,
    trait: `straight, hetero`,
  },
  patterns: [
    '@preference|@exclusion|no? [@identity] !@object|street|friendly|inclusive|welcoming',
  ],
  exemptions: [],
};
