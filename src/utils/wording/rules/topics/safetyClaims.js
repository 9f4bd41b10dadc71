export default {
  topic: {
    category: 'unverifiableClaim',
    reason: 'It makes a claim about safety that a photo cannot support.',
  },
  vocabulary: {
    safetyClaim: `
      crime free|rate(s), low|no|zero|little crime, safe to walk|jog|stroll,
      safe at night, safe after dark, doors unlocked, lock your|their doors,
      drug|gang free, no break ins, crime is|here|statistics,
      hardly|barely any crime, free of|from crime, about crime,
      lowest|lower|less|minimal crime, feel(s) safe`,
    safe: `safe, safer, safest, secure`,
    setting: `
      street(s), town(s), city, cities, location, cul de sac, environment,
      surroundings`,
  },
  patterns: [
    '[@safetyClaim]',
    '[@safe] ,|and? !the @areaQualifier|@qualifier|peaceful|walkable{0,2} @area|@setting !for|to|@object',
    '[safe|safest] place|places to live|raise',
    '@area|@setting here? @be @degree|extremely|perfectly|quiet|and|,{0,3} [@safe]',
  ],
  exemptions: [],
};
