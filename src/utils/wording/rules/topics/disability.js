import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('disability or health'),
  vocabulary: {
    group: `
      disabled, handicapped, disability, disabilities, handicaps, crippled,
      invalids, infirm, frail, bedridden, homebound, deaf, hard of hearing,
      the blind, legally blind, impaired, impairment(s), special needs,
      able bodied, ablebodied, ambulatory, physically fit|able|capable|active,
      physically|mentally challenged|ill|sound|stable|unstable|healthy|strong,
      emotionally stable|unstable|disturbed, sound mind, sound of mind|body,
      mental illness(es)|health|problems|issues|disorder(s)|condition(s),
      psychiatric, autism, autistic, dementia, alzheimer 's, schizophrenia,
      bipolar, ptsd, epilepsy, hiv, with aids, chronically ill,
      chronic illness(es)|condition(s)|disease(s), contagious,
      medical|health condition(s)|problem(s)|issue(s)|needs,
      good|perfect|excellent|poor|failing health, good|top physical,
      wheelchair user(s)|bound, in a wheelchair, in wheelchairs,
      use(s)|using a wheelchair|walker|cane, use(s)|using wheelchairs|walkers,
      mobility issue(s)|problem(s)|challenge(s)|challenged|limitation(s),
      limited|reduced|full|poor|good mobility, physical limitation(s),
      fully mobile, bad|good|strong knees|hips|legs, steady on their|your feet,
      trouble|difficulty walking|climbing, trouble|difficulty with stairs,
      live|living independently, capable of independent living,
      care for themselves|yourself, alcoholics, addicts, in recovery|rehab,
      without assistance, unassisted, unaided`,
    trait: `
      healthy, fit, athletic, agile, spry, nimble, sane, sick, ill, blind,
      sighted, neurotypical`,
    accommodation: `
      wheelchair(s), walkers, canes, crutches, mobility aid(s)|device(s),
      mobility scooter(s), oxygen, medical equipment, caregiver(s), aide(s),
      service|assistance|support|therapy|comfort|companion animal(s)|dog(s),
      guide|hearing dog(s), seeing eye dog(s), emotional support, esa(s),
      reasonable accommodation(s)|modification(s), group home(s)`,
    accessFeature: `
      accessible, accessibility, access, ada, ramp(s), elevator, lift,
      grab bars, roll in|under, step free, zero entry|step|threshold, curbless,
      doorways, accommodation(s), modification(s), parking, alarm(s), braille`,
  },
  patterns: [
    'must|should|need|needs to? be able|capable to|of @word? [climb|climbing|walk|walking|manage|managing|handle|navigate|hear|see|lift]',
    '@person who can|not [climb|walk|manage|handle|navigate] @word{0,3} stairs|steps|flights',
    '@person @word{0,2} able|unable to [climb|walk|manage|handle|navigate] @word{0,3} stairs|steps|flights',
    '@person @word{0,3} in good|great|top [shape]',
  ],
  exemptions: [
    // "wheelchair ramp", "disabled parking"
    '[@accommodation|@group] @accessFeature',
    '[wheelchair] friendly|height|width|turning',
    // "accessible to people with disabilities"
    '!@negation|@accommodation @accessFeature @word{0,7} [@group]',
    '[@group] @word{0,3} request|welcome',
    '@object @be [disabled]',
    'a|good|great|perfect|natural|ideal|right|to|can|will|would|that [fit]',
  ],
};
