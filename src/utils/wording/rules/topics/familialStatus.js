import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('familial status'),
  vocabulary: {
    group: `
      child, children, kid(s), kiddos, kiddies, youngster(s), toddler(s), tots,
      infant(s), baby, babies, newborn(s), teen(s), teenager(s), tweens,
      minors, preschoolers, schoolchildren, schoolkids, dependents, offspring,
      brood, little|young ones, little|tiny feet, pitter patter, school age(d),
      grandchildren, grandkids, grandparent(s), parents, mom(s), dad(s),
      mothers, fathers, single|new|working parent|mother|father,
      stay at home parent|mother|father, families, adult(s), grown ups,
      grownups, empty nest, empty nester(s), nest is|has empty|emptied,
      dink(s), childless, childfree, child|kid free, pregnant, expectant,
      pregnancy, bundle of joy, little one on,
      family oriented|friendly|minded|focused, family centered,
      family neighborhood|community|street|building|man,
      start|starting|raise|raising|grow|growing|plan|planning a|their|your family,
      growing|expanding|nuclear|traditional|blended household(s), son(s),
      daughter(s), no strollers,
      family buyer(s)|renter(s)|tenant(s)|household(s), family planning,
      flown the coop|nest, left the nest, stork, parents to be, parenthood,
      rugrats, juveniles, adolescents, custody, little hands|people, small fry,
      grown up living|building|community, sticky fingers,
      kid|child friendly street|neighborhood|community|building|property|home,
      family life, family status, growing crew|clan|tribe`,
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
    // "perfect for a small family"
    '@preference|@exclusion? a|one @qualifier{0,2} [family]',
    '@preference|@exclusion? a|your|the? growing|expanding|large|larger|big|small|busy|active [family]',
    // "gives a growing family room"
    '[growing] family',
    // "family of four"
    '[family] of|with @number|two|three|four|five|six',
    // "no one under 12"
    'no one [under] @number',
    'nobody [under] @number',
    // "buyers who are expecting"
    '@person @auxiliary|@be{0,2} [expecting] =their|a|.|,|will',
  ],
  exemptions: [
    // "children's reading corner"
    "!no [@child] 's !dream|paradise|haven|.|,",
    // "adult and youth leagues"
    '[@group] and|or @attributive @object',
    // "a splash pad for kids"
    '@childAmenity @word{0,3} for @qualifier|younger|young{0,2} [@child]',
    // "Families with children are welcome"
    '!no|@trait|@identity [@child] with|and|or? @child|pets? @be|@auxiliary{0,3} @welcome !only|with|if|for',
    '!no @child with|and|or [@child] @be|@auxiliary{0,3} @welcome',
    // "We welcome children", "with or without children"
    '!@negation welcome|welcomes @child|pets? with|and? [@child]',
    'with or without [@child]',
    // "sleeps four adults"
    'sleeps|seats|fits|accommodates|holds @word{0,5} [adults|children|kids] !only',
    // "adults and children alike"
    '[adults|children|kids] and adults|children|kids',
    'adults|children|kids and [adults|children|kids]',
    // "a suite for visiting parents"
    'visiting|hosting|host [parents|grandparents]',
  ],
};
