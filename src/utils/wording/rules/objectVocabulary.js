const VENUES = `
  center(s), centre(s), hospital, clinic, museum, library, theater, park(s),
  playground(s), school(s), college, university, academy, church, cemetery,
  memorial, club, shop(s), store(s), boutique(s), market(s), grocery, grocer(s),
  restaurant(s), bakery, bakeries, cafe(s), deli(s), diner, pub, salon, gym,
  avenue, ave, boulevard, blvd, road, drive, lane, bridge, plaza, square,
  community center|college|hospital|theater, locker, restroom(s), tennis,
  discount(s), program(s), classes, league(s), day care, daycare, care,
  sports, stadium, arena`;

/** Words for things, which turn a word for people into part of a thing's name. */
export const OBJECT_VOCABULARY = {
  venue: VENUES,

  institution: `
    office, institute, foundation, center, hospital, clinic, museum,
    association, society, charity, agency, headquarters, memorial, monument,
    hall, festival, parade`,

  object: `
    ${VENUES}, room(s), bedroom(s), bath(s), bathroom(s), suite(s), wing,
    quarters, den, kitchen(s), dining, living area|room|space, seating, sitting,
    eating, play, playroom, nursery, lounge, loft, study, office, nook, corner,
    closet(s), laundry, storage, work, workspace, prep, bar, breakfast,
    reception, entry, entrance, foyer, hall, hallway, garage, parking,
    shower(s), tub, vanity, vanities, sink(s), toilet, pool(s), spa, sauna,
    deck, patio, porch, yard, backyard, garden(s), courtyard, clubhouse,
    court(s), cottage, casita, barn, bed(s), bunk(s), crib, desk(s), table(s),
    chair(s), sofa, furniture, rug(s), shelves, cabinet(s), cabinetry,
    counter(s), countertop(s), island, butcher, tile(s), floor(s), flooring,
    wall(s), ceiling(s), door(s), window(s), trim, fence, gate(s), lock(s),
    safety, proof, safe, size(d), height, grade, style, inspired, quality,
    appliances, range, fixtures, hardware, finishes, paint, palette, decor,
    design, art, artwork, photos, portraits, linens, towels, oak(s), maple(s),
    pine(s), tree(s), landscaping, marble, brick, stone, wood, stucco, granite,
    quartz, concrete, glass, cinder, toys, books, games, gear, bikes, swing(s),
    slide, splash, wading, menu, meal(s), dinner(s), food, gathering(s), movie,
    game, night(s), event(s), amenities, mailbox(es), colonial, revival, tudor,
    victorian, architecture, made, built, owned, run, massage, studio,
    fireplace, chimney, mantel, stove, staircase, stair(s), railing(s),
    exterior, interior(s), siding, shutters, roof, sofa(s), lamp(s), lighting,
    furnace, boiler, heater, plumbing, wiring, shingles, carpet(s), wallpaper,
    bird(s), songbirds, hedge(s), bush(es), shrubs, plant(s), pew(s), bench(es),
    bell(s), steeple, treehouse, alarm(s), accents, mailroom, grill(s),
    stall(s), fountain, gazebo, pavilion, sign, dock, trail(s), pond, lawn,
    outlet(s), connector(s), display(s), decorations, symbols, items, objects,
    holidays, system(s), sound, cedar`,

  // Nouns for people and areas that often modify an object.
  attributive: `
    guest, owner(s), tenant, resident, visitor, client, customer, employee,
    community, neighborhood, area, block, district, national, family, kid(s),
    child, children, baby, toddler, infant, teen, youth, adult, senior,
    couples, singles, men(s), women(s), ladies, boy(s), girl(s), parent,
    bachelor, student, professional, executive, commuter`,

  // Words for people that also describe an object or a color.
  modifier: `
    elderly, geriatric, millennial, graying, middle aged, retired, migrant,
    immigrant, disabled, handicapped, male, female, teenage, frail, newlywed,
    snowbird`,

  color: `gray, grey, pink, blue, green, beige, red, yellow, gold`,

  idiom: `
    single|multi|two|three|four|2|3|4 family, family owned|run|style, couple of,
    couple more|hundred, man cave|made|door, baby grand|blue|pink,
    mother|father in law, granny flat|suite|unit|pod, grandfather clock,
    bachelor apartment|unit|suite, gentleman 's farm|ranch|estate,
    lady bird|lake|palm(s)|fern(s), our lady, boys and girls club,
    french quarter, national register|historic|forest|monument,
    grown up feel|look|palette, indian summer, english basement,
    widow 's walk|watch, couple that|this|it, single tenant|user, two singles,
    old owner(s), single owner, grandfather clause,
    single|multi|two family building|street|neighborhood|community,
    in one family, guest house, reach out over, mother daughter, painted lady,
    two man, baby changing, and sons, senior friendly, all white building,
    leap of faith, church of god|christ, old friends,
    senior executive(s)|manager(s), single minded, parents 's retreat,
    lady 's slipper|mantle, guy wire(s), box elder(s), blind corner|spot|curve,
    the blind corner|spot|curve, mom and pop, bachelor 's button(s),
    singles and|or doubles, thank god, sun worshipers|worshippers,
    make a believer, baby 's breath, child 's play,
    old country kitchen|charm|road|store, owners 's association,
    maintenance|pool|lawn guy, oh boy|man,
    families|family|pair|couple of ducks|geese|deer|swans|birds|owls|herons|foxes|turkeys|quail|colors,
    christian brothers, far from orthodox, self employed, animal welfare,
    french|english country, high school seniors, mother|father nature|time,
    good old boy, inner child, grand|stately old lady|dame,
    the|this old girl|gal, mother of, parent company|parcel|lot,
    social security number(s)|card|office, no minimum|maximum age`,
};
