export default {
  topic: {
    category: 'unverifiableClaim',
    reason: 'It makes a claim about schools that a photo cannot support.',
  },
  vocabulary: {
    school: `
      schools, school district(s)|system|zone, elementary, schooling,
      elementary|middle|high|public|private|charter|magnet school`,
    schoolPraise: `
      good, great, excellent, best, top, finest, outstanding, exceptional,
      superb, fantastic, amazing, wonderful, terrific, stellar, strong, quality,
      desirable, coveted, prestigious, renowned, acclaimed, premier, elite,
      sought after, award winning, blue ribbon, top notch|tier, first rate,
      top|highly|best|highest|well|a rated|ranked|regarded|performing,
      high performing|achieving|ranking, nationally ranked|recognized,
      second to none, rank(s), rated, ranked`,
  },
  patterns: [
    '@schoolPraise @word{0,2} [@school]',
    '[@school] @word{0,3} @be|rank|ranks|rated|ranked @degree|among|the|some|of|consistently{0,4} @schoolPraise',
    '[@school] @word{0,2} rank|ranks|rated|ranked',
    'zoned|feeds for|into|to @word{0,4} [@school]',
    '[test] scores',
    '@schoolPraise [school] !@object|bus|supplies',
  ],
  exemptions: ['old [school]'],
};
