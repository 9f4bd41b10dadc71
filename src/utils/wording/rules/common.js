import { CONTEXT_VOCABULARY } from './contextVocabulary.js';
import { OBJECT_VOCABULARY } from './objectVocabulary.js';

// These rules apply to the lists that every protected class may define:
//
//   group          names people or a restriction by itself: "retirees"
//   mention        is an issue in a sentence about who lives there: "babies"
//   identity       describes people before a person or an area: "Korean"
//   trait          describes people only before a person: "mature"
//   accommodation  is an issue when it is explicitly refused: "wheelchairs"
//   entitlement    is an issue near any negative word: "housing vouchers"

const GROUP = '@group|@mention';
const ADJECTIVE = '@trait|@identity';
const AID = '@accommodation|@entitlement';
const MODIFIER = `@qualifier|${ADJECTIVE}`;
const INTENT = '@audience|@preference|@preferred|@exclusion|@rejected';
const RESERVATION =
  '@rejected|@preferred|@including|but|except|especially|though|although|however';
const LEAD_IN = `@preference|@exclusion|no? ${MODIFIER}{0,4}`;
const LEAD_OUT = '@be? @preferred|@rejected?';
const PHRASE_END = '=.|,|@adjectiveFollower';
const LINKING_VERB =
  '@auxiliary{0,4} @be{1,2} not? @degree|@qualifier|@number{0,3}';

const PEOPLE_PATTERNS = [
  // "Perfect for retirees"
  `${LEAD_IN} [@group] @person? ${LEAD_OUT}`,
  // "The landlord would like a woman"
  `${LEAD_IN} [@mention] @person? ${LEAD_OUT} ~${INTENT}|@area`,
  // "no babies", "a pad for a guy", "bring your kids"
  'no|for|your|their|whose|per|every|bring|fellow @qualifier|little{0,3} [@mention]',
  // "Guys will go crazy for this garage", "but kids are not"
  '[@mention] @personVerb|@negation',
  '[@mention] @be not =.',
  // "best left to a man"
  'to|with|by a|an @qualifier{0,2} [@mention] =.|,|who',
  // "Ladies, this closet is for you"
  '=. [@mention] =, ~you|your|this|here',
  // "Mature tenant preferred"
  `${LEAD_IN} [${ADJECTIVE}] !@determiner ${MODIFIER}{0,3} @person|${GROUP} ${LEAD_OUT}`,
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
  '@preference|@exclusion the? @trait? [@identity] =. ^white|black',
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
  `@area|street|complex ${LINKING_VERB} [@identity] ${PHRASE_END} ^blossom|blossoms|snow|frost|blooms`,
  // "keep the area white"
  'keep|keeping|keeps the|this|our @area|street|building [@identity]',
  // "a neighborhood with Italian roots"
  '@area @word{0,3} [@identity] roots|heritage|identity|presence|culture',
];

const REFUSAL_PATTERNS = [
  // "Sorry, no wheelchairs", "no pets, smokers or programs"
  'no @qualifier{0,3} [@accommodation]',
  'no @word{1,2} ,|or|nor @word|,{0,4} [@accommodation] =.|,|or|in|allowed|accepted|permitted ^@accessFeature|stairs|steps|thresholds',
  // "not suitable for anyone with a walker"
  '@exclusion @word{0,7} [@accommodation]',
  // "Wheelchairs cannot be accommodated"
  '[@accommodation] @word{0,5} @rejected',
  // "If you need a cane, look elsewhere"
  'if|anyone|those @word{1,4} [@accommodation] @word|,{0,5} @rejected',
  // "Unfortunately, the owner opted out of Section 8"
  '@exclusion|@rejected|@negative @word|,{0,10} [@entitlement]',
  // "Please don't ask about Section 8"
  '@negation @word{0,10} [@entitlement]',
  // "No pets, including service animals"
  '@negation @word|,{0,8} @including|or|nor|and @word|,{0,3} [@entitlement]',
  // "Vouchers won't work here"
  '[@entitlement] @word|,{0,10} @rejected|@negative|@exclusion',
  '[@entitlement] @word{0,6} not|never',
  '[@entitlement] @be? no',
  // "Vouchers? Sorry, no."
  '=. [@entitlement] . sorry|unfortunately? ,? no =.',
  // "No pets. That includes guide dogs."
  '@negation|@rejected @word|,{0,8} . @word{0,4} @including @word{0,2} [@entitlement]',
];

const OBJECT_EXEMPTIONS = [
  '[@idiom]',
  // "senior center", "guest bath", "community pool"
  "[@attributive] 's? @object",
  // "the Women's Exchange building"
  `the [${GROUP}] 's @word ^${INTENT}`,
  // "the autism research institute", "the housing authority office"
  `the|a|an [${GROUP}|@entitlement] @word? @institution ^${INTENT}`,
  // "seniors' club", "women's clothing store"
  `[${GROUP}] 's? @venue`,
  `[${GROUP}] 's @word{0,2} @object`,
  // "the elderly furnace", "migrant songbirds"
  '[@modifier] @color? @object|@color',
  // "a couple chairs", "adult education"
  '[@ambiguousNoun] !@nounFollower|@gerund|@person|@area|@preferred|@rejected|@be|@auxiliary|@negation|.|,',
  // "like a kid in a candy store"
  'feel|feels|sleep|sleeps like a|an [@mention]',
  // "dining area"
  '@object|living|open|common|outdoor|grill|utility [area|section|block|side]',
];

const WELCOME_EXEMPTIONS = [
  // "regardless of age, including seniors"
  `!@negation @everyone @word|,{0,14} [${GROUP}|${AID}|${ADJECTIVE}] !@area`,
  // "applicants of any nationality"
  '!@negation of|from [@everyone]',
  // "We never refuse an applicant for using a voucher"
  `!no [${GROUP}|${AID}|${ADJECTIVE}] !@area ~@assurance ^${RESERVATION}|@preference`,
  // "The pet fee is waived for guide dogs"
  `!no|or [${AID}] ~@waiver ^${RESERVATION}|@exclusion`,
  // "Pets aren't allowed, but assistance animals are"
  `=,|but [${AID}] are|is =.`,
  // "No one is turned away for having a voucher"
  `no|nobody|never one|@person? @be|@auxiliary|ever{0,3} @rejected for|because|over|based @word{0,6} [${GROUP}|${AID}]`,
  // "Couples and singles are equally welcome"
  `[${GROUP}|${AID}] @word|,{0,8} @equallyWelcome`,
  // "No pets except service animals"
  `@exception @word{0,4} [${AID}]`,
  // "Vouchers and other lawful income are accepted"
  `!no [${AID}] @word{0,5} @be|@auxiliary{1,3} @welcome`,
  // "No pets, but service animals allowed"
  `=.|but [${AID}] @welcome`,
  // "Assistance animals don't count toward the pet limit"
  `[${AID}] @auxiliary|do|does{0,2} not count|counted toward|towards|against|as @word{0,3} pet|pets|limit`,
  // "Child support counts as income"
  `[${AID}] @word{0,4} count|counts as|toward|towards @word{0,2} income ^not|never`,
  // "No credit check fee is charged to voucher holders"
  `no|never @word{0,3} fee|fees|deposit|deposits|charge|surcharge @word{0,3} for|to|on @qualifier? [${AID}|${GROUP}] ^@rejected|@exclusion|waiver|waive`,
  // "Section 8 OK"
  `!no [${AID}] @be|@auxiliary{0,2} welcome|welcomed|excepted|exempt|ok|okay|stay`,
  // "We accept housing vouchers"
  `=we|gladly|happily|owner|landlord|and|but|.|, @accept @word|,{0,8} [${AID}]`,
  // "Assistance animals are not considered pets"
  `[${AID}] @word{0,3} @be? not @auxiliary{0,2} a? pet|pets|subject|charged !friendly`,
];

const HISTORY_EXEMPTIONS = [
  // "The barn was built by German immigrants"
  `!for [${GROUP}|${ADJECTIVE}|family|growing] ~@history ^${INTENT}|@area|@negation`,
  // "Swedish owners added the sauna in 1980"
  `[${GROUP}|${ADJECTIVE}|family] ~@year ^${INTENT}|@area|@negation|@personVerb|for`,
  // "built for a Lutheran pastor in 1890"
  `built|designed|commissioned @word{0,2} for|as|by @word{0,4} [${GROUP}|${ADJECTIVE}|family] ~@year|originally ^@audience|@area`,
];

export default {
  vocabulary: { ...CONTEXT_VOCABULARY, ...OBJECT_VOCABULARY },
  patterns: [...PEOPLE_PATTERNS, ...AREA_PATTERNS, ...REFUSAL_PATTERNS],
  exemptions: [
    ...OBJECT_EXEMPTIONS,
    ...WELCOME_EXEMPTIONS,
    ...HISTORY_EXEMPTIONS,
  ],
};
