import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('disability or health'),
  vocabulary: {
    group: `
      handicapped, disability, disabilities, handicaps, invalids, infirm,
      bedridden, homebound, hard of hearing, legally blind, special needs,
      able bodied, ablebodied, physically fit|able|capable|active,
      physically|mentally challenged|ill|sound|stable|unstable|healthy|strong,
      emotionally stable|unstable|disturbed, sound mind, sound of mind|body,
      autism, autistic, dementia, alzheimer 's, schizophrenia, ptsd, epilepsy,
      hiv, with aids, chronically ill,
      chronic illness(es)|condition(s)|disease(s),
      medical|health condition(s)|problem(s)|issue(s)|needs,
      wheelchair user(s)|bound, in a wheelchair, in wheelchairs,
      use(s)|using a wheelchair|walker|cane, use(s)|using wheelchairs|walkers,
      mobility issue(s)|problem(s)|challenge(s)|challenged|limitation(s),
      physical limitation(s), steady on their|your feet,
      trouble|difficulty walking|climbing, trouble|difficulty with stairs,
      live|living independently, capable of independent living, alcoholics,
      live on their|your own without, able to live alone, on medication,
      self sufficient tenants|residents, wheelchair dependent,
      in poor|frail health, heart condition(s), diabetes, diabetic(s),
      history of depression|anxiety, paraplegic(s), amputee(s), slow learners,
      get around on their|your own, capable of living alone, live alone safely,
      medical clearance|exam|history|records, doctor 's clearance,
      clean bill of health, substance abuse, drug|alcohol treatment,
      wheelchair tenants|applicants|renters, differently abled, neurodivergent,
      down syndrome, cerebral palsy, multiple sclerosis, parkinson 's,
      mental illness(es)|problems|issues|disorder(s)|condition(s),
      mental health issues|problems|condition(s)|history|diagnosis,
      recovering|drug|former addicts,
      rely|relies|relying on a cane|walker|wheelchair`,
    mention: `
      disabled, crippled, frail, the blind, impaired, impairment(s), ambulatory,
      contagious, good|top physical, limited|reduced|full|poor|good mobility,
      fully mobile, bad|good|strong knees|hips|legs, addicts, in recovery|rehab,
      without assistance, unassisted, unaided, sure footed, fit enough,
      healthy enough, cancer, addiction, nursing care, cognitive,
      physical condition|ability|abilities|fitness|stamina, bipolar,
      psychiatric, arthritis, arthritic, deaf, weak knees,
      care for themselves|yourself,
      in good|perfect|excellent|poor|failing health, get around without`,
    trait: `
      healthy, athletic, agile, spry, nimble, sane, sick, ill, blind, sighted,
      neurotypical`,
    accommodation: `
      wheelchair(s), canes, crutches, mobility aid(s)|device(s),
      mobility scooter(s), medical equipment, caregiver(s), aide(s),
      reasonable accommodation(s)|modification(s), group home(s),
      motorized scooter(s), a cane|walker, special accommodation(s),
      oxygen tank(s)|equipment, or walkers, walkers or`,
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
      doorways, accommodation(s), modification(s), parking, alarm(s), braille,
      hearing loop(s), strobe(s), lever handles, walk in tub, widened,
      barrier free, no step, stair lift, doorbell,
      first|main|ground floor|level, one|single level`,
  },
  patterns: [
    // "must be able to climb"
    'must|should|need|needs to? be able|capable to|of @word? [@activity] !the ^from|view|views',
    'must|should|need|needs to? be able|capable to|of [@activity] @word{0,3} stairs|steps|flights|staircase|alarm|hill',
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
    // "no walkers"
    'no [walkers]',
    // "capable of living on their own"
    'able|capable to|of [live|living] alone|on|without',
  ],
  exemptions: [
    // "wheelchair ramp", "disabled parking"
    '[@accommodation|@group|@mention] @accessFeature',
    '[wheelchair] friendly|height|width|turning',
    // "accessible to people with disabilities"
    '!@negation|@accommodation @accessFeature @word{0,7} [@group|@mention] ^rent|lease|sell|@exclusion|@rejected',
    '@accessFeature @word{0,6} @group|@mention or [@group|@mention]',
    // "Wheelchair users can take the ramp"
    '!@exclusion|no [@group|@mention] can|may @word{0,6} @accessFeature',
    // "People with disabilities are welcome"
    '[@group|@mention] @word{0,3} request|welcome',
    // "The lock is disabled"
    '@object|system|feature|camera|cameras @auxiliary|@be{1,3} [disabled]',
    // "move-in condition"
    'move|in|excellent|good|top|pristine|turnkey|ready [condition]',
    // "Visual alarms are installed for deaf residents"
    '[@group|@mention] ~@accessFeature ^@negation|@exclusion|@rejected|@preference|@preferred|must|need|needs',
    // "coffee addicts"
    '!no|drug|or|and|recovering|former|to|for|.|, [addicts]',
  ],
};
