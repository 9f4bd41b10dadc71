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
      without assistance, unassisted, unaided, live on their|your own without,
      sure footed, able to live alone, on medication,
      self sufficient tenants|residents, wheelchair dependent,
      in poor|frail health, healthy enough, fit enough, strong enough to,
      weak knees, arthritis, arthritic, heart condition(s), cancer, diabetes,
      diabetic(s), addiction, nursing care, history of depression|anxiety,
      paraplegic(s), amputee(s), cognitive, developmental, slow learners,
      get around without, get around on their|your own, without help,
      capable of living alone, live alone safely,
      physical condition|ability|abilities|fitness|stamina,
      medical clearance|exam|history|records, doctor 's clearance,
      clean bill of health, substance abuse, drug|alcohol treatment, mentally,
      wheelchair tenants|applicants|renters, differently abled, neurodivergent,
      down syndrome, cerebral palsy, multiple sclerosis, parkinson 's`,
    trait: `
      healthy, athletic, agile, spry, nimble, sane, sick, ill, blind, sighted,
      neurotypical`,
    accommodation: `
      wheelchair(s), walkers, canes, crutches, mobility aid(s)|device(s),
      mobility scooter(s), oxygen, medical equipment, caregiver(s), aide(s),
      reasonable accommodation(s)|modification(s), group home(s),
      motorized scooter(s), a cane|walker, special accommodation(s)`,
    entitlement: `
      service|assistance|support|therapy|comfort|companion animal(s)|dog(s),
      guide|hearing dog(s), seeing eye dog(s), emotional support, esa(s),
      assistance|service or otherwise`,
    condition: `
      anxiety, depression, illness(es), disease(s), disorder(s), ailments,
      injury, injuries, condition(s), limitations, seizures, asthma, medication,
      bad|weak back|heart|hip|knee|lungs, hearing|vision|memory loss, low vision`,
    capability: `
      independent, mobile, active, strong, well, sober, stable, able, capable,
      self sufficient|reliant`,
    activity: `
      climb(ing), walk(ing), manage, managing, handle, navigate, hear, see, lift`,
    accessFeature: `
      accessible, accessibility, access, ada, ramp(s), elevator, lift,
      grab bars, roll in|under, step free, zero entry|step|threshold, curbless,
      doorways, accommodation(s), modification(s), parking, alarm(s), braille`,
  },
  patterns: [
    // "must be able to climb"
    'must|should|need|needs to? be able|capable to|of @word? [@activity]',
    // "anyone who cannot manage stairs"
    '@person who can|not [@activity] @word{0,3} stairs|steps|flights',
    '@person @word{0,2} able|unable to [@activity] @word{0,3} stairs|steps|flights',
    // "tenants with anxiety"
    '@person @auxiliary{0,2} with|have|has|suffer|suffers|suffering|managing from? @word? [@condition]',
    // "must be fully independent", "anyone strong enough"
    'must|should be @degree? [@capability] =.|,|and|enough',
    '@person @auxiliary{0,2} @be? [@capability] enough',
    // "for fit, energetic buyers", "tenants in good shape"
    'for|be|is|are|someone|only a|the? @degree? [fit] =,|and|enough|@person',
    '@person @auxiliary|@be{0,3} in good|great|top [shape]',
  ],
  exemptions: [
    // "wheelchair ramp", "disabled parking"
    '[@accommodation|@group] @accessFeature',
    '[wheelchair] friendly|height|width|turning',
    // "accessible to people with disabilities"
    '!@negation|@accommodation @accessFeature @word{0,7} [@group]',
    '@accessFeature @word{0,6} @group or [@group]',
    // "Wheelchair users can take the ramp"
    '!@exclusion|no [@group] can|may @word{0,6} @accessFeature',
    // "People with disabilities are welcome"
    '[@group] @word{0,3} request|welcome',
    // "The lock is disabled"
    '@object @be [disabled]',
    // "move-in condition"
    'move|in|excellent|good|top|pristine|turnkey|ready [condition]',
  ],
};
