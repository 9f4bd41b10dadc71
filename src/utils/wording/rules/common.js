import { CONTEXT_VOCABULARY } from './contextVocabulary.js';
import { OBJECT_VOCABULARY } from './objectVocabulary.js';

// These rules apply to the lists that every protected class may define:
//
//   group          names people or a restriction by itself: "retirees"
//   identity       describes people before a person or an area: "Korean"
//   trait          describes people only before a person: "mature"
//   accommodation  is an issue when it is explicitly refused: "wheelchairs"
//   entitlement    is an issue near any negative word: "housing vouchers"

const ADJECTIVE = '@trait|@identity';
const AID = '@accommodation|@entitlement';
const MODIFIER = `@qualifier|${ADJECTIVE}`;
const LEAD_IN = `@preference|@exclusion|no? ${MODIFIER}{0,4}`;
const LEAD_OUT = '@be? @preferred|@rejected?';
const PHRASE_END = '=.|,|@adjectiveFollower';
const LINKING_VERB =
  '@auxiliary{0,4} @be{1,2} not? @degree|@qualifier|@number{0,3}';

const PEOPLE_PATTERNS = [
  // "Perfect for retirees"
  `${LEAD_IN} [@group] @person? ${LEAD_OUT}`,
  // "Mature tenant preferred"
  `${LEAD_IN} [${ADJECTIVE}] !@determiner ${MODIFIER}{0,3} @person|@group ${LEAD_OUT}`,
  // "a young, energetic crowd"
  `${LEAD_IN} [${ADJECTIVE}] ,|and|or !@determiner ${MODIFIER}{1,3} @person ${LEAD_OUT}`,
  // "tenants must be Korean"
  `@person ${LINKING_VERB} [${ADJECTIVE}] ${PHRASE_END}`,
  // "the buyer is affluent and single"
  `@person ${LINKING_VERB} @word ,|and{1,2} [${ADJECTIVE}] ${PHRASE_END}`,
  // "the buyer is a wealthy Russian"
  `@person @auxiliary{0,4} @be a|an @qualifier{0,2} [${ADJECTIVE}] !@object|@area`,
  // "Must be married to apply"
  `must|should be @qualifier? [${ADJECTIVE}] =to|and|or|.`,
  // "if you're single"
  `you|we are not? @degree|@qualifier{0,2} [${ADJECTIVE}] ${PHRASE_END}`,
  // "someone a little older"
  `someone|anyone|somebody @degree|@qualifier{0,2} [${ADJECTIVE}]`,
  // "buyers with Greek heritage", "of Polish descent"
  '@person @word{0,3} of|with @qualifier? [@identity] @ancestry',
  'of [@identity] descent|ancestry|extraction',
  // "for the young", "popular with the Irish"
  'for|@preference|@exclusion the [@trait] =.|,|and|or',
  '@preference|@exclusion the? @trait? [@identity] =.',
  // "Hispanic preferred"
  `=.|,|@be [${ADJECTIVE}] only|preferred =.|,`,
];

const AREA_PATTERNS = [
  // "a predominantly white suburb", "a white, professional neighborhood"
  '@degree? [@identity] @areaQualifier|@identity{0,2} @area',
  '@degree? [@identity] , @areaQualifier|,{1,3} @area',
  // "a mostly Black street"
  '@majority [@identity] ,|@areaQualifier{0,3} building|complex|street|town|city|village|development',
  // "the block is mostly Irish"
  `@area|street ${LINKING_VERB} [@identity] ${PHRASE_END}`,
  // "keep the area white"
  'keep|keeping|keeps the|this|our @area|street|building [@identity]',
  // "a neighborhood with Italian roots"
  '@area @word{0,3} [@identity] roots|heritage|identity|presence|culture',
];

const REFUSAL_PATTERNS = [
  // "Sorry, no wheelchairs", "no pets, smokers or programs"
  'no @qualifier{0,3} [@accommodation]',
  'no @word{1,2} ,|or|and|nor @word|,{0,4} [@accommodation] =.|,|or|in|allowed|accepted|permitted',
  // "not suitable for anyone with a walker"
  '@exclusion @word{0,7} [@accommodation]',
  // "Wheelchairs cannot be accommodated"
  '[@accommodation] @word{0,5} @rejected',
  // "If you need a cane, look elsewhere"
  'if|anyone|those @word{1,4} [@accommodation] @word|,{0,5} @rejected',
  // "Please don't ask about Section 8"
  '@negation|@exclusion|@rejected|@negative @word|,{0,10} [@entitlement]',
  // "Vouchers won't work here"
  '[@entitlement] @word|,{0,10} @rejected|@negative|@negation',
  // "Vouchers? Sorry, no."
  '=. [@entitlement] . sorry|unfortunately? ,? no =.',
  // "No pets. That includes guide dogs."
  '@negation|@rejected @word|,{0,8} . @word{0,4} @including @word{0,2} [@entitlement]',
];

const OBJECT_EXEMPTIONS = [
  '[@idiom]',
  // "senior center", "guest bath", "community pool"
  "[@attributive] 's? @object",
  // "seniors' club", "women's clothing store"
  "[@group] 's? @venue",
  "[@group] 's @word{0,2} @object",
  // "a couple chairs", "adult education"
  '[@ambiguousNoun] !@nounFollower|@gerund|@person|@area|@preferred|@rejected|@be|@auxiliary|@negation|.|,',
  // "dining area"
  '@object [area|section|block|side]',
];

const WELCOME_EXEMPTIONS = [
  // "regardless of age, including seniors"
  `!@negation @everyone @word|,{0,14} [@group|${AID}|${ADJECTIVE}]`,
  // "Couples and singles are equally welcome"
  `[@group|${AID}] @word|,{0,8} @equallyWelcome`,
  // "No pets except service animals"
  `@exception @word{0,4} [${AID}]`,
  // "Vouchers and other lawful income are accepted"
  `!no [${AID}] @word{0,5} @be|@auxiliary{1,3} @welcome`,
  // "No pets, but service animals allowed"
  `=.|but [${AID}] @welcome`,
  // "Section 8 OK"
  `!no [${AID}] @be|@auxiliary{0,2} welcome|welcomed|excepted|exempt|ok|okay|stay`,
  // "We accept housing vouchers"
  `=we|gladly|happily|owner|landlord|and|but|.|, @accept @word|,{0,8} [${AID}]`,
  // "Assistance animals are not considered pets"
  `[${AID}] @word{0,3} @be not @auxiliary{0,2} pets|subject|charged`,
];

export default {
  vocabulary: { ...CONTEXT_VOCABULARY, ...OBJECT_VOCABULARY },
  patterns: [...PEOPLE_PATTERNS, ...AREA_PATTERNS, ...REFUSAL_PATTERNS],
  exemptions: [...OBJECT_EXEMPTIONS, ...WELCOME_EXEMPTIONS],
};
