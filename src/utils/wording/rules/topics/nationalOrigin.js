import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('national origin'),
  vocabulary: {
    group: `
      immigrant(s), refugee(s), foreigner(s), expat(s), illegals, expatriate(s),
      asylum seekers, illegal aliens, diaspora, noncitizen(s), non citizen(s),
      citizens only, american|us citizen(s), green card(s), visa holder(s),
      work|student visa(s), foreign|american|native|us|natural born,
      born in the us|usa|u|united|states, born in this country, born in america,
      born abroad|overseas, new to this|the country, from the old country,
      ethnically, first|second|third generation american(s), native speaker(s),
      foreign|heavy|thick accent(s), english only, hispanics, latinos, latinas,
      mexicans, puerto ricans, cubans, dominicans, haitians, jamaicans,
      brazilians, colombians, salvadorans, guatemalans, venezuelans, italians,
      germans, russians, ukrainians, greeks, europeans, armenians, arabs,
      iranians, syrians, iraqis, israelis, indians, pakistanis, koreans,
      filipinos, africans, nigerians, somalis, ethiopians, canadians,
      middle easterners, grew up in this country, raised in this country,
      new americans, fellow countrymen, countrymen, mother tongue,
      legal resident(s), immigration status, ethnicity, nationality,
      foreign passport(s), no visas, permanent residents only,
      citizens and|or permanent, speak(s) the|our language,
      born and raised in america|this|the, not citizens, not a citizen,
      from another|other country|countries|culture(s),
      same culture|heritage|background as,
      our|their|your own culture|people|nationality, visa status,
      international students|tenants|applicants|renters, no international,
      for|to international buyers`,
    mention: `
      migrant(s), nationals, fluent in, fluency, old country, undocumented,
      americans, first language, citizenship, born here, turks,
      their|your homeland`,
    identity: `
      hispanic, latino, latina, latinx, latin, chicano, mexican, puerto rican,
      cuban, dominican, haitian, jamaican, caribbean, brazilian, colombian,
      salvadoran, guatemalan, honduran, venezuelan, peruvian, ecuadorian,
      argentine, american, canadian, european, english, british, irish,
      scottish, french, german, dutch, italian, sicilian, spanish, portuguese,
      greek, polish, russian, ukrainian, slavic, czech, hungarian, romanian,
      albanian, bosnian, serbian, croatian, scandinavian, swedish, norwegian,
      finnish, danish, armenian, turkish, arab, arabic, middle eastern,
      lebanese, syrian, iraqi, iranian, persian, afghan, israeli, palestinian,
      egyptian, moroccan, indian, desi, punjabi, gujarati, tamil, bengali,
      pakistani, bangladeshi, nepali, chinese, taiwanese, cantonese, japanese,
      korean, vietnamese, thai, cambodian, laotian, hmong, burmese, filipino,
      indonesian, samoan, hawaiian, nigerian, ghanaian, somali, ethiopian,
      eritrean, kenyan, sudanese, australian, ethnic, multiethnic, foreign`,
    trait: `overseas`,
    language: `
      english, spanish, french, german, italian, portuguese, russian, polish,
      greek, arabic, farsi, hebrew, yiddish, hindi, urdu, punjabi, chinese,
      mandarin, cantonese, japanese, korean, vietnamese, tagalog, creole`,
    country: `
      mexico, cuba, haiti, brazil, colombia, venezuela, guatemala, el salvador,
      puerto rico, latin|central|south america, canada, europe, eastern europe,
      ireland, italy, germany, poland, russia, ukraine, greece, middle east,
      iran, iraq, syria, israel, india, pakistan, asia, china, mainland china,
      hong kong, taiwan, japan, korea, vietnam, philippines, africa, nigeria,
      somalia, ethiopia, abroad, overseas, other|another|certain country|countries`,
  },
  patterns: [
    // "Spanish-speaking renters"
    '@preference|@exclusion|no? @qualifier|non|native{0,2} [@language] speaking|speaker|speakers @person|@area?',
    // "must speak good English"
    'must? speak|speaks|speaking|understand @word{0,2} [@language]',
    'fluent|perfect|good|unaccented [@language] !@object',
    // "English is required", "Russian is the main language"
    '[@language] @be? spoken|required|proficiency',
    '[@language] is the @word? language',
    // "buyers from India"
    '@person @auxiliary|@be|originally|@gerund{0,3} from the|western|eastern|northern|southern{0,2} [@country]',
    // "must be a citizen", "U.S. citizens"
    'must be @word|.{0,5} [citizen|citizens]',
    'u . s . [citizen|citizens]',
    // "applicants with accents"
    '@person with|without an|no? [accent|accents]',
    // "every household traces its roots to Poland"
    'roots|ancestry|heritage to|in [@country] ~@audience',
  ],
  exemptions: [
    // "an all-American neighborhood"
    'all|classic|quintessential [american]',
    // "Our staff speaks Spanish"
    'staff|team|office|we|host|manager|agent|agents|concierge speak|speaks @language? and? [@language]',
    // "Forms are available in Spanish"
    'available|offered|printed|provided|translated in|into @language|and|or|,{0,5} [@language]',
    // "Spanish-speaking staff"
    '[@language] speaking? and|or? @language? speaking staff|team|agent|agents|manager|management|concierge|host',
    // "Guests from abroad will find adapters"
    'guests|visitors|travelers from [abroad|overseas] ^@negation|@rejected|@preference|@preferred',
  ],
};
