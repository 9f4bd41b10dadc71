import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('religion'),
  vocabulary: {
    group: `
      christians, catholics, protestants, baptists, methodists, lutherans,
      presbyterians, episcopalians, evangelicals, pentecostals, mormons,
      latter day saints, jehovah 's witnesses, quakers, jews, gentiles,
      muslims, hindus, sikhs, buddhists, atheist(s), agnostics, pagans,
      believer(s), nonbelievers, unbelievers, churchgoer(s), churchgoing,
      worshipers, worshippers,
      church|temple|mosque|synagogue going|goer(s)|members, parishioner(s),
      congregants, god fearing|loving, born again, godly, bible believing,
      christ centered, faith based|centered|filled|minded,
      share(s) our|the|their faith|beliefs, same faith|religion, the faithful,
      keep(s)|keeping kosher|halal, sabbath|shabbat observant|observers,
      shomer shabbos|shabbat, followers of christ|jesus|islam, hijab(s),
      headscarves, other|another|different|certain faith(s)|religion(s),
      our faith, strong faith, non believer(s), spiritually minded,
      faith community, brothers|sisters in christ, kosher|halal keeping,
      bible based, sunday worship, say grace, prays together,
      biblical values|principles, god, jesus, christ, the lord, spirit filled,
      pastor, priest, rabbi, imam, clergy, scripture(s), bible, torah, quran,
      koran, of faith, your|their|her|his faith, prayer group(s)|meeting(s),
      congregant(s), heathen(s), infidel(s), baptized, unbaptized, sinners,
      tithe(s), tithing, missionaries, worship with|together|alongside,
      pray with|together, yeshiva students|families, keep(s) the faith,
      church folk(s)|family|families|community`,
    identity: `
      christian, catholic, protestant, baptist, methodist, lutheran, anglican,
      presbyterian, episcopalian, evangelical, pentecostal, adventist, mormon,
      lds, amish, mennonite, jewish, orthodox, hasidic, frum, muslim, islamic,
      hindu, sikh, buddhist, jain, religious, nonreligious, secular, devout,
      observant, pious, prayerful`,
    trait: `practicing, faithful, spiritual, kosher, church`,
    placeOfWorship: `
      church, parish, congregation, synagogue, shul, temple, mosque, masjid,
      gurdwara, ward, mass, sunday service(s)|worship, friday prayers,
      bible study`,
    attendance: `attend(s), attending, belong(s), worship(s), pray(s), member(s)`,
    observance: `sabbath, shabbat, shabbos, ramadan`,
  },
  patterns: [
    // "Christian home"
    '@preference|@exclusion|no|non? @qualifier{0,2} [@identity] home|house|values|faith?',
    // "members of St. Mark's congregation"
    '@attendance @word|.{0,6} [@placeOfWorship]',
    // "those who walk to temple"
    '@person who|that @word{0,3} to the? [@placeOfWorship]',
    // "active in their church", "church attendance"
    'their|your|our own? [@placeOfWorship]',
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
  ],
};
