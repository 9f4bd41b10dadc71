import { CONTEXT_VOCABULARY } from './contextVocabulary.js';
import { OBJECT_VOCABULARY } from './objectVocabulary.js';

// These rules apply to the lists that every protected class may define:
//
//   group          names people or a restriction by itself: "retirees"
//   identity       describes people before a person or an area: "Korean"
//   trait          describes people only before a person: "mature"
//   accommodation  is an issue only when it is refused: "service animals"

const LEAD_IN = '@preference|@exclusion|no? @qualifier|@trait|@identity{0,4}';
const MODIFIERS = '@qualifier|@trait|@identity{0,3}';
const LEAD_OUT = '@be? @preferred|@rejected?';
const LINKING_VERB = '@auxiliary{0,4} @be @degree|@qualifier{0,3}';

export default {
  vocabulary: { ...CONTEXT_VOCABULARY, ...OBJECT_VOCABULARY },
  patterns: [
    // "Perfect for retirees"
    `${LEAD_IN} [@group] @person? ${LEAD_OUT}`,
    // "Mature tenant preferred", "a young, energetic crowd"
    `${LEAD_IN} [@trait|@identity] ${MODIFIERS} @person|@group ${LEAD_OUT}`,
    `${LEAD_IN} [@trait|@identity] ,|and|or @qualifier|@trait|@identity{1,3} @person ${LEAD_OUT}`,
    // "a predominantly white suburb"
    `@degree? [@identity] @areaQualifier|@identity{0,2} @area`,
    `@degree? [@identity] , @areaQualifier|,{1,3} @area`,
    '@majority [@identity] building|complex|street|town|city|village|development',
    // "tenants must be Christian", "the block is mostly Irish"
    `@person ${LINKING_VERB} [@trait|@identity] !@object`,
    `@area ${LINKING_VERB} [@identity] !@object`,
    `@person ${LINKING_VERB} @word ,|and{1,2} [@trait|@identity] !@object`,
    'must|should be @qualifier? [@trait|@identity] to|and|.',
    'you are @degree|@qualifier{0,2} [@trait|@identity] !@object',
    'someone|anyone|somebody @degree|@qualifier{0,2} [@trait|@identity]',
    // "of Polish descent", "not for the elderly"
    '@person of [@identity] @ancestry',
    'of [@identity] descent|ancestry|extraction',
    '@preference|@exclusion the [@trait] .|,',
    // "Hispanic preferred"
    '.|, [@trait|@identity] only|preferred .|,',
    // "Sorry, no wheelchairs", "no pets, smokers or vouchers"
    'no|@exclusion @qualifier{0,3} [@accommodation]',
    'no @word{1,2} ,|or|and|nor @word|,{0,4} [@accommodation] .|,|or|allowed|accepted|permitted',
    '@exclusion @word|,{1,7} [@accommodation]',
    // "Vouchers are not accepted"
    '[@accommodation] @word{0,5} @rejected',
    // "No pets, and that includes guide dogs"
    '@negation|@rejected @word|,|.{0,10} @including @word{0,2} [@accommodation]',
    '@including @word{0,2} [@accommodation] @word|,{0,4} @rejected',
  ],
  exemptions: [
    '[@idiom]',
    // "senior center", "guest bath", "community pool"
    "[@attributive] 's? @object",
    "[@group] 's? @venue",
    "[@group] 's @word{0,2} @object",
    // "a couple chairs", "adult-sized"
    '[@ambiguousNoun] !@nounFollower|@gerund|@person|@area|@preferred|@rejected|@be|@auxiliary|@negation|.|,',
    // "dining area"
    '@object [area|areas|section|block|side]',
    // "regardless of age, including seniors"
    '!@negation @everyone @word|,{0,14} [@group|@accommodation|@trait|@identity]',
    '[@group|@accommodation] @word|,{0,8} @equallyWelcome',
    // "No pets except service animals", "service animals are welcome"
    '@exception @word{0,4} [@accommodation]',
    '!no [@accommodation] @be|@auxiliary{1,3} @welcome',
    '[@accommodation] @be|@auxiliary{0,2} welcome|welcomed|excepted|exempt',
    '[@accommodation] @word{0,3} @be not? @auxiliary{0,2} exempt|pets|subject|charged',
  ],
};
