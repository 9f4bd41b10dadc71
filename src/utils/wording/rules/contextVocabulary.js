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
    commuter(s), student(s), investor(s), entrepreneur(s), creatives, urbanites,
    techies, client(s), clientele, customers, candidate(s), prospects, shoppers,
    house|home hunter(s)|seeker(s), crowd, demographic(s), population(s),
    audience, citizen(s), national(s), newcomer(s), transplants, arrivals,
    souls, types, downsizer(s), business owner(s), congregation, members`,

  area: `
    neighborhood(s), neighbourhood(s), community, communities, enclave(s), area,
    suburb(s), district, block, subdivision, pocket, corridor, zip code,
    part|side|section|corner|end of town, part|side|section|corner of the city`,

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
    social, outdoorsy, sophisticated, luxury, move up, well off|heeled`,

  areaQualifier: `
    quiet, friendly, close|tight knit, established, historic, vibrant, thriving,
    upscale, affluent, residential, gated, middle|upper|working class, majority,
    dominated, only, oriented, centered, focused, based, heavy, speaking,
    immigrant, lively, traditional, safe`,

  majority: `
    all, predominantly, predominately, mostly, mainly, largely, primarily,
    majority, heavily, exclusively, overwhelmingly, entirely, solidly`,

  degree: `
    all, predominantly, predominately, mostly, mainly, largely, primarily,
    majority, heavily, exclusively, overwhelmingly, entirely, solidly, almost,
    nearly, very, strongly, historically, traditionally, proudly, still,
    typically, usually, likely, probably, generally, preferably, ideally,
    increasingly, both, fairly, a bit|little`,

  be: `
    is, are, be, was, were, 's, being, been, remain(s), skew(s), lean(s),
    stayed, become(s), identify|identifies as`,

  auxiliary: `
    who, that, here, must, should, will, would, can, could, may, might, has,
    have, had, need(s), tend(s), to, all, also, always, likely, probably,
    typically, usually, ideally, preferably, most, is, are, required, expected,
    nearby, around, gladly, happily, warmly, of course, next door, considered,
    on|in this|the street|block|building|area|neighborhood|complex`,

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
    exclude(s), prohibit(s), ban(s), forbid(s)`,

  rejected: `
    not accepted|allowed|permitted|welcome|considered|taken|honored|eligible,
    not accommodated|approved|counted|qualify|count|wanted|acceptable,
    not be accepted|allowed|permitted|considered|accommodated|approved|counted,
    not be used|honored|housed|processed, not an option, not a good fit,
    need not apply|inquire, should|do not apply|inquire|bother,
    look elsewhere, keep looking, prohibited, banned, forbidden, excluded,
    ineligible, declined, denied, rejected, refused, disqualified, discouraged,
    unwelcome, turned away|down`,

  including: `
    including, include(s), even, applies|extends|goes to|for, also covers`,

  exception: `
    except, excepting, other than, apart|aside from, with the exception of,
    not apply to, no fee(s)|deposit(s)|charge(s)|rent for, waived for,
    but we accept|allow|welcome, not discriminate, not refuse|reject|exclude`,

  welcome: `welcome, welcomed, accepted, allowed, permitted, accommodated`,

  everyone: `
    regardless of, without regard to, not discriminate, equal housing,
    all|every|any age(s)|background(s)|faith(s)|race(s)|gender(s)|religion(s),
    all lawful|legal, everyone|all is|are welcome, welcome(s) everyone,
    open to all|everyone`,

  equallyWelcome: `
    all|equally welcome, of all|every|any background(s)|kind(s)|size(s)|age(s)`,

  ancestry: `descent, ancestry, heritage, origin, background(s), roots, faith`,

  // Nouns for people that also modify arbitrary nouns.
  ambiguousNoun: `
    family, couple, adult, child, kid, baby, toddler, infant, teen, senior, man,
    lady, boy, girl, bachelor, professional, executive, student, parent`,

  // Words that show that the preceding noun ends its noun phrase.
  nounFollower: `
    who, whose, that, with, and, or, in, on, at, to, from, for, of, as, by, per,
    under, over, about, but, if, so, since, because, like, just, now, ready,
    eager, new, fresh, tired, next, upstairs, downstairs, please, aged, age,
    want(s), need(s), love(s), seek(s), live(s), lived, own(s), enjoy(s),
    value(s), prefer(s), occupies, free, friendly, oriented, minded, focused,
    centered, maximum, max, limit, complex, pad, atmosphere, environment, 's`,
};
