import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('familial status'),
  vocabulary: {
    group: `
      kiddos, kiddies, youngster(s), newborn(s), tweens, minors, preschoolers,
      schoolchildren, schoolkids, dependents, little|young ones, school age(d),
      grandchildren, grandkids, single|new|working parent|mother|father,
      stay at home parent|mother|father, families, grown ups, grownups,
      empty nest, empty nester(s), nest is|has empty|emptied, dink(s),
      childless, childfree, child|kid free, pregnancy, little one on,
      family oriented|friendly|minded|focused, family centered,
      family neighborhood|community|street|building|man,
      start|starting|raise|raising|grow|growing|plan|planning a|their|your family,
      growing|expanding|nuclear|traditional|blended household(s), no strollers,
      family buyer(s)|renter(s)|tenant(s)|household(s), family planning,
      flown the coop|nest, left the nest, parents to be, parenthood, rugrats,
      adolescents, little hands|people, grown up living|building|community,
      kid|child friendly street|neighborhood|community|building|property|home,
      family status, growing crew|clan|tribe,
      adult building|community|complex|living|park|atmosphere|environment,
      kid|child filled, bring(ing) home baby, expecting a baby|child,
      new|young parents, kids|children are|have grown|gone|left|moved, children,
      toddlers, teenager(s), grown people|folks,
      parent|mother|father of two|three|four|twins,
      adult(s) oriented|centered|focused|only, child maximum|max|limit`,
    mention: `
      child, kid(s), baby, babies, infant(s), teen(s), tots, offspring, brood,
      parents, mom(s), dad(s), mothers, fathers, grandparent(s), adult(s),
      son(s), daughter(s), stork, custody, pitter patter, little|tiny feet,
      sticky fingers, small fry, juveniles, expectant, pregnant, bundle of joy,
      family life, toddler, parent, mother, father`,
    child: `
      child, children, kid(s), toddler(s), infant(s), baby, babies, teen(s),
      teenagers, little ones, families`,
    childAmenity: `
      playground(s), playroom, play area|structure|set|space, splash pad,
      wading pool, shallow end, swing(s), swing set, sandbox, treehouse,
      bunk(s), bunk bed(s)|room, crib, high chair, pack n|and play, toys, games,
      books, gate(s), lock(s), tot lot, lessons, programs, activities, camp(s),
      story time|hour, classes, events, workshops, pool, slide, cubbies, hooks,
      step stool, menu, pen`,
  },
  patterns: [
    // "perfect for a small family"
    '@preference|@exclusion|for|to a|one @qualifier{0,2} [family]',
    'a @qualifier{0,2} [family] ~@audience|@preferred|@rejected|@negation|will|would',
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
    // "$100 more for each minor"
    'each|per|every|a|any [minor] =in|.|,|who|living',
    // "everyone in the unit has to be 18 or older"
    'everyone|occupants|residents @word{0,8} be @ageBound? [18|eighteen]',
    // "a couple with one child", "without the noise of children"
    '@person with|without @qualifier|@number|three|four{0,2} [@child|teenager]',
    'away|free|noise|sound|sounds|laughter of|from @qualifier? [@child]',
    '[@child] @ageBound|aged|ages @number|@spelledAge|five|six|ten',
  ],
  exemptions: [
    // "children's reading corner"
    "!no [@child] 's !dream|paradise|haven|.|,",
    // "adult and youth leagues"
    '[@group|@mention] and|or @attributive @object',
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
    // "$40 per adult", "each adult applicant"
    'per|each|every|all|any [adult|adults] ~fee|application|applicant|applicants|check|screening|sign|signs|id|screened ^@child|only|building|community',
    // "four people, adults or children"
    '[adults|children|kids] or adults|children|kids ^@negation',
    'adults|children|kids or [adults|children|kids] ^@negation',
    // "seats a family of eight"
    'sleeps|seats|feeds @word{0,2} [family]',
    // "plant babies"
    'plant|fur [babies|baby|parents|kids]',
    // "a gate to protect children"
    'protect|protects|protecting @qualifier|curious|young{0,2} [@child] ^@negation|@audience',
    // "Children count toward the occupancy limit"
    '[@child] count|counts toward|towards',
    // "A crib is available for infants"
    '[@child] ~@childAmenity ~available|provided|included|supplied|request ^@negation|@preference|@audience',
    // "six guests, including children"
    'guests|people|persons|occupants ,? including|counting [@child] ^@negation',
    // "a playground where children can swing"
    '@childAmenity where|that|lets @qualifier? [@child]',
  ],
};
