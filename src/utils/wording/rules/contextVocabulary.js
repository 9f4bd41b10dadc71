/** Words that show whether a nearby term refers to people, and with what intent. */
export const CONTEXT_VOCABULARY = {
  person: `
    applicant(s), buyer(s), homebuyer(s), purchaser(s), owner(s), homeowner(s),
    tenant(s), renter(s), lessee(s), occupant(s), resident(s), dweller(s),
    inhabitants, guest(s), visitor(s), traveler(s), traveller(s), tourists,
    vacationers, lodger(s), boarder(s), roommate(s), housemate(s), flatmate(s),
    neighbor(s), neighbour(s), locals, landlord(s), landlady, person(s), people,
    folk(s), individual(s), someone, somebody, anyone, everyone, everybody,
    those, household(s), family, families, couple(s), duo, parent(s), adult(s),
    professional(s), executive(s), worker(s), employee(s), earner(s),
    commuter(s), student(s), investor(s), entrepreneur(s), creatives, client(s),
    clientele, customers, candidate(s), prospects, shoppers,
    house|home hunter(s)|seeker(s), crowd, demographic(s), population(s),
    audience, citizen(s), national(s), newcomer(s), transplants, arrivals,
    downsizer(s), business owner(s), congregation, members, pair, partner(s),
    brothers, sisters, friends, peers, generations, owner occupant(s), homebody,
    homebodies, retiree(s), settlers, membership, buyer pool|base,
    tenant base|mix, manager(s), veteran(s), graduate(s), no one, nobody,
    holders, recipients, urbanite(s), techie(s), doctor(s), nurse(s),
    engineer(s), teacher(s), artist(s), lawyer(s), physician(s), academics,
    scholar(s), athlete(s), enthusiast(s), bidder(s), subletter(s),
    caretaker(s), suburbanites, socialite(s), hipster(s), go getter(s),
    achievers, jet setters, homemaker(s), relatives, clan, cohort,
    buyer profile`,

  area: `
    neighborhood(s), neighbourhood(s), community, communities, enclave(s), area,
    suburb(s), district, block, subdivision, zip code,
    part|side|section|corner|end of town, part|side|section|corner of the city,
    borough, settlement, stronghold, barrio, co op, pocket of town`,

  // Words that may stand between a cue and the people that it refers to.
  qualifier: `
    a, an, the, any, all, your, other, fellow, one, two, some, many, most, more,
    small, large, big, busy, active, quiet, responsible, clean, tidy, nice,
    good, respectable, friendly, affluent, wealthy, upscale, successful,
    discerning, savvy, stylish, hip, trendy, energetic, ambitious, vibrant,
    urban, city, working, career, business, tech, creative, educated, local,
    first time, new, prospective, potential, likely, modern, established,
    settled, stable, reliable, hardworking, hard working, visiting, traveling,
    relocating, non smoking, dual income, high income|earning, long term,
    longtime, middle|upper|working class, upwardly mobile, like minded, home,
    social, outdoorsy, sophisticated, luxury, move up, well off|heeled,
    multigenerational, multi generational, extended, loving, happy, lucky, solo,
    decent, wholesome, proper, sensible, serious, fun, lively, noisy, loud,
    rowdy`,

  determiner: `a, an, the, any, all, your, one, two, some, many, most, more`,

  areaQualifier: `
    quiet, friendly, close|tight knit, established, historic, vibrant,
    thriving, upscale, affluent, residential, gated,
    middle|upper|working class, majority, dominated, only, oriented, centered,
    focused, based, heavy, speaking, immigrant, lively, traditional, safe,
    upper|lower middle class, blue|white collar, wealthy, small, old,
    professional, working, leafy, charming, proud, peaceful, welcoming,
    cultural, sought after, desirable`,

  majority: `
    all, predominantly, predominately, mostly, mainly, largely, primarily,
    majority, heavily, exclusively, overwhelmingly, entirely, solidly`,

  degree: `
    all, predominantly, predominately, mostly, mainly, largely, primarily,
    majority, heavily, exclusively, overwhelmingly, entirely, solidly, almost,
    nearly, very, strongly, historically, traditionally, proudly, still,
    typically, usually, likely, probably, generally, preferably, ideally,
    increasingly, both, fairly, a bit|little, more, fully, currently,
    completely, totally, strictly, quite, rather, relatively, reasonably,
    percent, half, about, well, truly`,

  be: `
    is, are, be, was, were, being, been, remain(s), skew(s), lean(s), stayed,
    become(s), identify|identifies as, has|have stayed|remained, stay(s),
    becoming, getting, turning, who 's`,

  auxiliary: `
    who, that, here, must, should, will, would, can, could, may, might, has,
    have, had, need(s), tend(s), to, all, also, always, likely, probably,
    typically, usually, ideally, preferably, most, required, expected, nearby,
    around, gladly, happily, warmly, of course, next door, considered,
    on|in this|the street|block|building|area|neighborhood|complex, now,
    already, mostly, living, live(s), in the area, on both sides,
    we want|prefer|seek, is|are likely|required|expected|going, generally`,

  preference: `
    perfect|ideal|great|best|good|wonderful|excellent|right|suitable for,
    made|designed|built|meant|intended|reserved|looking|calls|only for,
    tailor made for, fit|choice|match|home|spot|haven|retreat|pad for,
    suited|tailored|geared|aimed to|for|toward|towards|at,
    best|well|ideally|perfectly suited to|for,
    appeal(s)|appealing|cater(s)|catering|attractive to, appeal(s) most to,
    restricted|limited to, popular|favorite with|among, prefer(s), seeking,
    suit(s), attract(s), target(s), targeting, only, calling, attention`,

  preferred: `
    only, preferred, wanted, desired, required, sought,
    will|would love|appreciate|adore|enjoy`,

  // Words that show that a sentence is about who buys, rents or lives there.
  audience: `
    applicant(s), application(s), buyer(s), homebuyer(s), purchaser(s),
    tenant(s), renter(s), occupant(s), resident(s), roommate(s), housemate(s),
    neighbor(s), neighbour(s), household(s), landlord(s), someone, somebody,
    anyone, everyone, people, folks, crowd, those who, next|new|future owner(s),
    rent(s), rented, renting, lease(s), leased, leasing, sell|sold|go to, apply,
    move|moving in, must, please, want(s), hope(s), hoping, insist(s),
    require(s), would like, preference, priority, preferably, ideally, feel at,
    right at home, fit in, fit right in, in mind,
    live(s) here|nearby|upstairs|downstairs, next door,
    in|on this|the|our street|building|complex|floor, this street, if|when you,
    you will|are, raise, raising, bring up, full of, surrounded by, mostly,
    limit, pad, dream, paradise, deserve(s), those with|whose, audience,
    we picture|envision|imagine|see, available|offered|open to, would rather,
    seek(s), consideration, exclusively, deposit, surcharge, resonate(s),
    expecting, stewards, at most, suitable, allowed, permitted,
    in the unit|apartment, in sight, retreat, haven, ready|waiting for, draw(s),
    drawing, magnet, think twice`,

  // Words that show that a sentence is about the property's past or its seller.
  history: `
    seller(s),
    previous|former|original|prior|current|last|longtime|first owner(s),
    owner(s) is|are retiring|relocating|moving|downsizing,
    built|designed|made|crafted|painted|laid|carved|run|operated|managed|maintained|tended by,
    built it|the|this, designed it|the|this, rebuilt, erected, founded,
    commissioned, handcrafted, has|have owned, owned it|the|this|by, cared for,
    renovated|restored|remodeled|added|planted|installed|laid|carved|painted|replaced|converted it|the|this|every|by,
    named for|after, once, originally, formerly, former, ago,
    passed|handed down, same family, architect(s), builder(s), craftsman,
    craftsmen, mason(s), carpenter(s), designer who, brainchild,
    was|were added|installed|converted, laid out by,
    planted|restored|renovated|installed|added|donated|landscaped by`,

  // Statements that nobody is refused or charged more.
  assurance: `
    never charge(s)|refuse(s)|reject(s)|deny|decline|discriminate(s)|ask|turn|charged,
    not charge|discriminate|refuse|deny|reject|charged,
    not a problem|factor|barrier, never a problem|factor|barrier,
    equal housing|opportunity, treated equally|alike, no matter, regardless of,
    without regard to,
    same criteria|standards|screening|terms|credit|rent|process,
    makes no difference, play(s) no part|role, make(s) reasonable,
    gladly|happily rent|accept|welcome|make|consider|provide,
    we do|will not ask, no bearing, not care whether|where|if|how,
    same lease|deposit|application|requirements, as everyone|anyone else,
    never considered|counted|treated as|pets, not affect, never affect(s),
    irrelevant, whether from, on equal terms, individuals alike,
    screened|treated|considered|evaluated|reviewed the same,
    everyone|all is|are welcome, open to all|everyone, never apply|applies to,
    welcome(s) everyone|all, the same for, are|is the same, not be disclosed,
    not|never limit|restrict|hurt|harm|disqualify|penalize,
    not|never count against, no limit|restriction(s) on, no effect on,
    equally welcome`,

  // Verbs that show that the noun before them is a person.
  personVerb: `
    will, would, could, should, can, may, get(s), love(s), adore(s), enjoy(s),
    appreciate(s), prefer(s), need(s), tend(s), find(s), flock, rave, live(s),
    play, ride, roam, looking, seeking, who`,

  // Statements that an aid or a source of income carries no penalty.
  waiver: `
    fee free, free of charge, at no cost|charge,
    no extra|additional cost|charge|fee(s), not pay a|any pet|extra|additional,
    pay(s) no, waive(s), waived, no pet rent|fee(s)|deposit(s), no problem,
    never subject, not subject, exempt from, any source`,

  exclusion: `
    not accept|take|allow|permit|consider|accommodate|honor|approve|count|host,
    not accepting|taking|allowing|considering|participating|participate,
    not rent|sell|lease|renting|selling|leasing|open|available to,
    not work|working|deal with, not for, not approved|eligible|equipped for,
    not suitable|suited|ideal|appropriate|recommended|intended|meant for|to,
    not designed|safe|right|good|practical for, not set up for,
    not a|the place|home|fit|unit|house|apartment for, not a good fit|match for,
    unsuitable|inappropriate for, off limits to, closed to,
    unable|unwilling to accept|take|accommodate|allow|consider|rent|host,
    not able|willing to accept|take|accommodate|allow|consider|rent|host,
    no longer accept(s)|take(s)|accepting|taking, no exception(s) for,
    not make exceptions, not want, not bring, refuse(s), reject(s), decline(s),
    exclude(s), prohibit(s), ban(s), forbid(s), rule(s) out, rather not,
    prefer(s) not, not deal|bother|mess|cooperate with, not do, not welcome,
    not process|recognize, no room for, turn(s) away|down,
    not set up to take|accept|handle|accommodate,
    unable|unwilling to work|deal with, must not, not receive|collect|rely,
    no one, nobody, not make room, not be able, not a fit for,
    poor choice|fit|match for, not cater, who not need, not waive|waived`,

  rejected: `
    not accepted|allowed|permitted|welcome|considered|taken|honored|eligible,
    not accommodated|approved|counted|qualify|count|wanted|acceptable,
    not be accepted|allowed|permitted|considered|accommodated|approved|counted,
    not be used|honored|housed|processed, not an option, not a good fit,
    need not apply|inquire, should|do not apply|inquire|bother, look elsewhere,
    keep looking, prohibited, banned, forbidden, excluded, ineligible, declined,
    denied, rejected, refused, disqualified, discouraged, unwelcome,
    turned away|down, not possible, not work, not apply here, will not do,
    not for you, no go, not recognized, not a fit,
    not be honored|taken|welcome|made, not be able, not be comfortable,
    not fit in, stay away, struggle, barred, not qualifying,
    not the home|place|house|unit|apartment for, not the right,
    not the rental|building|community for`,

  negative: `
    sorry, unfortunately, unable, unwilling, problem, hassle, surcharge,
    higher|extra|additional|double deposit|rent|fee(s), opt(s)|opted out,
    instead of, rather than, avoid(s), steer(s) clear, stopped, ended, skip,
    elsewhere, too much, against`,

  accept: `accept(s), welcome(s), allow(s), take(s), honor(s), accommodate(s)`,

  including: `
    including, include(s), even, applies|extends|goes to|for, covers,
    extend(s) to, no exceptions, any sort|kind`,

  exception: `
    except, excepting, other than, apart|aside from, with the exception of,
    not apply to, no fee(s)|deposit(s)|charge(s)|rent for, waived for,
    but we accept|allow|welcome, not discriminate, not refuse|reject|exclude,
    no deposit|fee(s) is|are required|charged for,
    no pet fee(s)|deposit(s)|rent, not pets, not considered pets, not include,
    not extend to, not cover, not affect, excluding, unless, besides,
    exception(s) is|are made for, no minimum|maximum,
    no extra|additional cost|charge|fee(s), not turn away|down,
    not decline|deny, not a pet, nobody is|gets charged, no one is|gets charged`,

  welcome: `
    welcome, welcomed, accepted, allowed, permitted, accommodated, considered,
    encouraged, counted, fine, honored`,

  everyone: `
    regardless of, without regard to, not discriminate, equal housing,
    all|every|any age(s)|background(s)|faith(s)|race(s)|gender(s)|religion(s),
    all lawful|legal, welcome(s) everyone, open to all|everyone,
    every lawful|legal, any lawful|legal, all|any source(s) of income,
    all income,
    all|every|any nationality|nationalities|ethnicity|ethnicities|ability|abilities|marital,
    everyone|all is|are welcome, no matter`,

  equallyWelcome: `
    all|equally welcome,
    of all|every|any background(s)|kind(s)|size(s)|age(s) are|is welcome`,

  // Words that show that the preceding adjective ends its phrase.
  adjectiveFollower: `
    and, or, but, to, for, like, with, who, so, since, because, here,
    themselves, yourself, only, preferred, enough, as, in, at, every, now,
    these, by`,

  ancestry: `
    descent, ancestry, heritage, origin, background(s), roots, faith, stock,
    identity, character, presence, culture, blood`,

  // Nouns for people that also modify arbitrary nouns.
  ambiguousNoun: `
    family, couple, adult, child, kid, baby, toddler, infant, teen, senior, man,
    lady, boy, girl, bachelor, professional, executive, student, parent`,

  // Words that show that the preceding noun ends its noun phrase.
  nounFollower: `
    who, whose, that, with, and, or, in, on, at, to, from, for, of, as, by,
    per, under, over, about, but, if, so, since, because, like, just, now,
    ready, eager, new, fresh, tired, next, upstairs, downstairs, please, aged,
    age, want(s), need(s), love(s), seek(s), live(s), lived, own(s), enjoy(s),
    value(s), prefer(s), occupies, free, oriented, minded, focused, centered,
    maximum, max, limit, complex, pad, atmosphere, environment, 's, soon,
    someday, yet, together, already, would, relocating, member(s), buyer(s),
    type, filled, rent(s), lease(s), move(s), take(s), occupy`,
};
