import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('religion'),
  vocabulary: {
    group: `
      christians, catholics, protestants, baptists, methodists, lutherans,
      presbyterians, episcopalians, evangelicals, pentecostals, mormons,
      latter day saints, jehovah 's witnesses, quakers, jews, gentiles, muslims,
      hindus, sikhs, buddhists, atheist(s), agnostics, pagans, believer(s),
      nonbelievers, unbelievers, churchgoer(s), churchgoing, worshipers,
      worshippers, church|temple|mosque|synagogue going|goer(s)|members,
      parishioner(s), congregants, god fearing|loving, born again, godly,
      bible believing, christ centered, faith based|centered|filled|minded,
      people|person|family|families|household(s)|buyers|community of faith,
      share(s) our|the|their faith|beliefs, same faith|religion, the faithful,
      keep(s)|keeping kosher|halal, sabbath|shabbat observant|observers,
      shomer shabbos|shabbat, love(s) the lord, love(s) jesus|god,
      believe(s) in god|jesus|christ, followers of christ|jesus|islam,
      pastor 's reference|letter, hijab(s), headscarves`,
    identity: `
      christian, catholic, protestant, baptist, methodist, lutheran, anglican,
      presbyterian, episcopalian, evangelical, pentecostal, adventist, mormon,
      lds, amish, mennonite, jewish, orthodox, hasidic, frum, muslim, islamic,
      hindu, sikh, buddhist, jain, religious, nonreligious, secular, devout,
      observant, pious, prayerful, biblical`,
    trait: `practicing, faithful, spiritual, kosher, church`,
    placeOfWorship: `
      church, parish, congregation, synagogue, shul, temple, mosque, masjid,
      gurdwara, ward, mass, sunday service(s)|worship, friday prayers,
      bible study`,
    observance: `sabbath, shabbat, shabbos, ramadan`,
  },
  patterns: [
    '[@identity] home|house|building|street|town|values|faith|beliefs|lifestyle|environment|atmosphere|morals|principles',
    'no|non|@exclusion [@identity] !@object',
    "attend|attends|attending|attendance|belong|belongs|worship|worships|pray|member|members @word|.|'s{0,6} [@placeOfWorship]",
    '@person who|that @word{0,3} to the? [@placeOfWorship]',
    '[@placeOfWorship] attendance|membership',
    'observe|observes|observing|keep|keeps|keeping the? [@observance]',
    '@person who [pray|prays|worship|worships]',
  ],
  exemptions: ['[amish] built|made|crafted'],
};
