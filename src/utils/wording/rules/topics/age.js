import { createFairHousingTopic } from '../fairHousingTopic.js';

const AGE = '@adultAge|@spelledAge';

export default {
  topic: createFairHousingTopic('age'),
  vocabulary: {
    group: `
      retiree(s), pensioner(s), senior(s), senior citizen(s), elders, elderly,
      old timers, golden agers, snowbird(s), millennial(s), millenial(s),
      boomer(s), baby boomer(s), zoomers, gen|generation x|y|z, gen xer(s),
      gen zer(s), yuppie(s), youths, young at heart, young and old,
      twenty|thirty|forty|fifty|sixty|20|30|40|50|60 something(s),
      twentysomething(s), thirtysomething(s), fortysomething(s),
      septuagenarians, octogenarians, middle aged, college age(d)|kids|students,
      recent|new|fresh|college grad(s)|graduate(s), undergrads, undergraduates,
      fresh|just|right|straight out of college|school|university,
      golden|twilight|sunset|retirement|later|autumn|senior years,
      retirement age|community|living|village|buyers|lifestyle|home|haven,
      nearing|approaching|entering|near|enjoying|enjoy|in|into|for retirement,
      your|their retirement, ready|looking|planning|about|place|spot to retire,
      newly|recently|semi retired, have|has retired, active adult(s),
      age restricted|qualified,
      of a certain age, later|late in life, advanced age|years,
      younger|older generation(s)|set, young blood, silver|gray|grey haired,
      early|late|mid career, early in their career(s), getting on in years,
      starting|beginning|launching their|a|your career(s), just starting out,
      starting out in life, first job, aarp, up and comers`,
    trait: `
      young, younger, youngish, youthful, old, older, mature, aging, ageing,
      aged, retired, retiring, elder, senior`,
    spelledAge: `
      eighteen, twenty, thirty, forty, fifty, sixty, seventy,
      twenty|thirty|forty|fifty|sixty one|two|five`,
    decade: `
      twenties, thirties, forties, fifties, sixties, seventies, eighties,
      20s, 30s, 40s, 50s, 60s, 70s, 80s, 20|30|40|50|60|70|80 's`,
    ageBound: `over, under, above, below, between, at least, older|younger than`,
    ageSuffix: `
      plus, and|or older|over|up|above|better|under|younger, years of age`,
    unit: `
      percent, inch(es), foot, feet, ft, square, sq, acre(s), mile(s), minutes,
      days, nights, weeks, months, hours, pounds, lbs, degrees, units, homes,
      people, guests, dollars, years`,
  },
  patterns: [
    // "in their late 30s"
    'in their|his|her|your early|mid|late|to|or{0,3} [@decade]',
    // "aged 28 to 38"
    `[age|ages|aged] of? @ageBound? ${AGE} !@unit to|and|plus? ${AGE}?`,
    // "buyers over 50"
    `@person|@group @auxiliary{0,3} @be? [@ageBound] the? ${AGE} !@unit`,
    `@person|must @auxiliary{0,3} @be? @ageBound? [${AGE}] years old`,
    `@person|must|for @auxiliary{0,3} @be? [${AGE}] years? @ageSuffix !@unit|@object`,
    `@person @auxiliary{0,3} @be [${AGE}] to|and? ${AGE} !@unit`,
    `no one|body [@ageBound] ${AGE}`,
    `nobody [@ageBound] ${AGE}`,
    // "55+ community", "the under-35 crowd"
    `[${AGE}] @ageSuffix @qualifier? @area|crowd|set|buyers|residents|living|building|only`,
    `[over|under] ${AGE}|@decade @area|crowd|set|buyers|renters|only`,
    'no|the|for [over|under] @decade',
    `[${AGE}] year old|olds @person|.|,`,
    `[${AGE}] year olds`,
    // "a young, vibrant neighborhood"
    '[young|youthful] ,|and? @areaQualifier|@qualifier{0,2} @area',
    '[young|younger] family',
    '!no [age] limit|limits|restriction|restrictions|requirement',
    '@preference|@exclusion|no @qualifier{0,2} [student|students]',
  ],
  exemptions: [],
};
