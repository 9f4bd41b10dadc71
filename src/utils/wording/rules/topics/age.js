import { createFairHousingTopic } from '../fairHousingTopic.js';

const AGE = '@adultAge|@spelledAge';

export default {
  topic: createFairHousingTopic('age'),
  vocabulary: {
    group: `
      retiree(s), pensioner(s), senior citizen(s), elderly, golden agers,
      snowbird(s), millennial(s), millenial(s), boomer(s), baby boomer(s),
      zoomers, gen xer(s), gen zer(s), yuppie(s), youths, young at heart,
      twenty|thirty|forty|fifty|sixty|20|30|40|50|60 something(s),
      twentysomething(s), thirtysomething(s), fortysomething(s),
      college age(d)|kids|students,
      recent|new|fresh|college grad(s)|graduate(s), undergrads, undergraduates,
      fresh|just|right|straight out of college|school|university,
      retirement age|community|living|village|buyers|lifestyle|home|haven,
      your|their retirement, active adult(s), age restricted|qualified,
      younger|older generation(s)|set, young blood, silver|gray|grey haired,
      early|late|mid career, early in their career(s),
      starting|beginning|launching their|a|your career(s), just starting out,
      starting out in life, aarp, up and comers, minimum|maximum age,
      post retirement, pre retirees, left the workforce, out of the workforce,
      old folks, oldsters, your|their own age,
      early stage(s) of a|their|your career(s), start of their|a|your career(s),
      post work|career, fresh from|off campus|college|school, silver set,
      college crowd, prime of life, prime of their|your life|lives,
      mature years|age, age group(s), prime earning, seasoned citizen(s),
      end of a|their|your career(s), end of a long career, septuagenarian(s),
      octogenarian(s), nonagenarian(s), golden|twilight|retirement years,
      enjoying|enjoy|for retirement, place|spot to retire, seniors`,
    mention: `
      elders, gen|generation x|y|z, of a certain age, later|late in life,
      advanced age|years, midlife, mid life, getting older, grow(ing) old,
      old age, age bracket|range|group|demographic, grandma(s), grandpa(s),
      grandmother(s), grandfather(s), teenage, same age,
      working life|lives|years, retired, getting on in years,
      getting up in years, first job, done|finished working, second|third act,
      medicare, old timers, middle aged, graying,
      nearing|approaching|entering|near|in|into retirement,
      ready|looking|planning|about to retire, sunset|later|autumn|senior years,
      senior`,
    trait: `
      young, younger, youngish, youthful, old, older, mature, aging, ageing,
      aged, retiring, elder, senior`,
    spelledAge: `
      eighteen, twenty, thirty, forty, fifty, sixty, seventy,
      twenty|thirty|forty|fifty|sixty one|two|five, twelve, thirteen, sixteen`,
    decade: `
      twenties, thirties, forties, fifties, sixties, seventies, eighties,
      20s, 30s, 40s, 50s, 60s, 70s, 80s, 20|30|40|50|60|70|80 's`,
    ageBound: `
      over, under, above, below, between, at least, older|younger than, past,
      well past|over|under, around, about, approaching, nearing, pushing`,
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
    // "buyers over 50", "no one under twelve"
    `@person|@group|@mention @auxiliary{0,3} @be? [@ageBound] the? ${AGE} !@unit`,
    // "employed and under thirty"
    `and|@be|for|strictly [over|under] ${AGE} =.|,|only|and|or`,
    // "must be 25 years old"
    `@person|must @auxiliary|@be{0,4} a|an|@ageBound? [${AGE}] year|years old`,
    // "for buyers 55 and better"
    `@person|must|for @auxiliary|@be{0,4} @ageBound? [${AGE}] years? @ageSuffix !@unit|@object`,
    // "buyers are 25 to 40"
    `@person @auxiliary{0,3} @be [${AGE}] to|and? ${AGE} !@unit`,
    // "55+ community"
    `[${AGE}] @ageSuffix @qualifier? @area|@person|set|living|building|only`,
    // "the under-35 crowd"
    `[over|under] ${AGE}|@decade @area|@person|set|only|vibe|scene|market`,
    // "no under-30s"
    'no|the|for [over|under] @decade',
    // "a 35-year-old tech worker", "45-year-olds"
    `[${AGE}] year old @qualifier{0,2} @person|@group|@mention`,
    `[${AGE}] year olds`,
    // "a young, vibrant neighborhood", "the area skews young"
    '[young|youthful] ,|and? @areaQualifier|@qualifier{0,2} @area',
    '@area|building @be @degree{0,2} [young|younger|youthful] !enough',
    // "gives a young family room to grow"
    '[young|younger] family',
    // "age restrictions apply"
    '!no [age] limit|limits|restriction|restrictions|requirement',
    // "no students"
    '@preference|@exclusion|no @qualifier{0,2} [student|students]',
  ],
  exemptions: [
    '[senior] living facility|center|residence',
    // "Applicants must be 18 to sign the lease"
    '[18|eighteen] ~sign|named|listed|application|screened|contract|leaseholder|leaseholders|legal|book',
    // "The old boiler was retired", "retired the boiler"
    'was|were|been [retired]',
    '[retired] =@determiner|its',
    // "21 or older to use the bar"
    '[21] ~bar|wine|alcohol|casino|tasting',
  ],
};
