import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('religion'),
  vocabulary: {
    group: `
      christians, catholics, protestants, baptists, methodists, lutherans,
      presbyterians, episcopalians, evangelicals, pentecostals, mormons,
      latter day saints, jehovah 's witnesses, jews, gentiles, muslims, hindus,
      sikhs, buddhists, atheist(s), agnostics, pagans, nonbelievers,
      unbelievers, churchgoer(s), churchgoing,
      church|temple|mosque|synagogue going|goer(s)|members, parishioner(s),
      congregants, god fearing|loving, bible believing, christ centered,
      faith based|centered|filled|minded, share(s) our|the|their faith|beliefs,
      same faith|religion, keep(s)|keeping kosher|halal,
      sabbath|shabbat observant|observers, shomer shabbos|shabbat,
      followers of christ|jesus|islam, hijab(s), headscarves,
      other|another|different|certain faith(s)|religion(s), our faith,
      strong faith, non believer(s), spiritually minded, faith community,
      brothers|sisters in christ, kosher|halal keeping, bible based,
      sunday worship, prays together, biblical values|principles, spirit filled,
      your|their|her|his faith, prayer group(s)|meeting(s), congregant(s),
      heathen(s), infidel(s), unbaptized, tithing,
      worship with|together|alongside, pray with|together,
      yeshiva students|families, church folk(s)|family|families|community,
      religiously|strictly observant,
      observant family|families|household(s)|community|couple(s)`,
    mention: `
      believer(s), god, jesus, christ, the lord, pastor, priest, rabbi, imam,
      clergy, scripture(s), bible, torah, quran, koran, of faith, the faithful,
      quakers, sinners, missionaries, tithe(s), born again, baptized, say grace,
      keep(s) the faith, godly, fellow|regular worshipers|worshippers`,
    identity: `
      christian, catholic, protestant, baptist, methodist, lutheran, anglican,
      presbyterian, episcopalian, evangelical, pentecostal, adventist, mormon,
      lds, amish, mennonite, jewish, orthodox, hasidic, frum, muslim, islamic,
      hindu, sikh, buddhist, jain, religious, nonreligious, secular, devout,
      pious, prayerful`,
    trait: `kosher`,
    placeOfWorship: `
      church, parish, congregation, synagogue, shul, temple, mosque, masjid,
      gurdwara, sunday service(s)|worship, friday prayers, bible study,
      sunday|daily mass, lds ward`,
    attendance: `
      attend(s), attending, belong(s), worship(s), pray(s), member(s) of|at`,
    observance: `sabbath, shabbat, shabbos, ramadan`,
  },
  patterns: [
    // "Christian home"
    '@preference|@exclusion|no|non? @qualifier{0,2} [@identity] home|house|values|faith|living|atmosphere|environment|building|street|town|fellowship !cook|cooks|chef|chefs',
    // "We only rent to a Christian"
    '@preference|@exclusion|no|non? @qualifier{0,2} [@identity] ~@audience|@preference|@preferred|@exclusion|@rejected|no|non',
    // "members of St. Mark's congregation"
    '@attendance @word|.{0,6} [@placeOfWorship] ^park|parking',
    // "those who walk to temple"
    '@person who|that @word{0,3} to the? [@placeOfWorship]',
    // "active in their church", "church attendance"
    'their|your|our own? [@placeOfWorship] !@object',
    '[@placeOfWorship] attendance|membership',
    // "keep the Sabbath", "tenants who pray"
    'observe|observes|observing|keep|keeps|keeping the? [@observance]',
    '@person who [pray|prays|worship|worships]',
  ],
  exemptions: [
    // "Amish-built", "Baptist Medical Center", "Christian Street"
    '[@identity] @object',
    '[@identity] @word{1,2} @venue',
    '[@identity] street|st|country|crafted|about|dior|medical|health',
    // "religious about maintenance", "a Methodist chapel"
    '[@identity] @word? chapel|temple|mosque|synagogue|cathedral|meetinghouse|parsonage|rectory|mission|seminary',
    // "a devout cook"
    '[devout|religious|observant] home? cook|cooks|gardener|gardeners|reader|readers|maintenance|upkeep',
  ],
};
