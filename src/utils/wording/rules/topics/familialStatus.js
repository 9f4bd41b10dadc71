import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('familial status'),
  vocabulary: {
    group: `
      child, children, kid(s), kiddos, kiddies, youngster(s), toddler(s), tots,
      infant(s), baby, babies, newborn(s), teen(s), teenager(s), tweens, minors,
      preschoolers, schoolchildren, schoolkids, dependents, offspring, brood,
      little|young ones, little|tiny feet, pitter patter, school age(d),
      grandchildren, grandkids, grandparent(s), parents, mom(s), dad(s),
      mothers, fathers, single|new|working parent|mother|father,
      stay at home parent|mother|father, families, adult(s), grown ups,
      grownups, empty nest, empty nester(s), nest is|has empty|emptied, dink(s),
      childless, childfree, child|kid free, pregnant, expectant, pregnancy,
      bundle of joy, little one on, family oriented|friendly|minded|focused,
      family centered, family neighborhood|community|street|building|man,
      start|starting|raise|raising|grow|growing|plan|planning a|their|your family,
      growing|expanding|nuclear|traditional|blended household(s)`,
    child: `
      child, children, kid(s), toddler(s), infant(s), baby, babies, teen(s),
      teenagers, little ones, families`,
    childAmenity: `
      playground(s), playroom, play area|structure|set|space, splash pad,
      wading pool, shallow end, swing(s), swing set, sandbox, treehouse, bunk(s),
      bunk bed(s)|room, crib, high chair, pack n|and play, toys, games, books,
      gate(s), lock(s), tot lot, lessons, programs, activities, camp(s)`,
  },
  patterns: [
    '@preference|@exclusion? a|one @qualifier{0,2} [family]',
    '@preference|@exclusion? a|your|the? growing|expanding|large|larger|big|small|busy|active [family]',
    '[family] of @number|two|three|four|five|six',
    '[growing] family',
    '[family] with @number|two|three|small|young',
    'no one|body [under] @number',
    '@person @auxiliary{0,2} [expecting] their|a|.|,',
  ],
  exemptions: [
    // "children's room"
    "[@child] 's !dream|paradise|haven",
    '@childAmenity @word{0,3} for @qualifier|younger|young{0,2} [@child]',
    // "Families with children are welcome"
    '!no|@trait|@identity [@child] with|and|or? @child|pets? @be|@auxiliary{0,3} @welcome !only',
    '!no @child with|and|or [@child] @be|@auxiliary{0,3} @welcome',
    '!@negation welcome|welcomes @child|pets? with|and? [@child]',
    // "sleeps four adults"
    'sleeps|seats|fits|accommodates|holds|seat|sleep|fit @word{0,5} [adults|children|kids]',
    '[adults] and children|kids',
    'adults and [children|kids]',
    '[children|kids] and adults',
    'children|kids and [adults]',
    // "a suite for visiting parents"
    'visiting|hosting|host [parents|grandparents]',
  ],
};
