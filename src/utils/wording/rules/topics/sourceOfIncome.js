import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('source of income'),
  vocabulary: {
    group: `
      gainfully|steadily employed, must have|hold a job,
      must have|hold a steady|stable|regular|salaried job,
      must have|hold a full time, must have full time|employment,
      working people|professionals|tenants|applicants|individuals|persons only,
      professionals only, unemployed, jobless, on welfare, on the dole,
      welfare recipient(s), earned|employment|wage|job income only,
      only earned|employment|wage income, w 2 income|employees|earners only,
      w2 income|employees|earners only, wage earners only, private pay only,
      employment is required|mandatory, employment required,
      earn their|your own way, pay their|your own way, work(s) for a living,
      only w2, only w 2, working tenant(s)|applicant(s),
      steady|stable|full time employment|job(s) required|only, must be employed`,
    mention: `
      employment only, real job(s), need(s) a job, on handouts,
      no|government handouts`,
    trait: `
      employed, salaried, self paying|supporting, wage earning, cash paying,
      unsubsidized, low income`,
    accommodation: `
      pension(s), benefits, fixed income(s), third party payments|checks,
      programs, assistance, caseworker(s), housing choice, ssa,
      retirement income, stipend(s), snap benefits|recipients`,
    entitlement: `
      section|sec 8|eight, section8, voucher(s), vash, hcv, fheps, cityfheps,
      hasa, dss, tanf, ebt, food stamps, ssi, ssdi, welfare, social security,
      disability income|benefits|checks|payments, alimony,
      child|spousal support, unemployment, subsidy, subsidies,
      housing authority,
      public|government|housing|rental|rent|state assistance|aid|program(s),
      assistance program(s), government checks|money|funds|income,
      public aid|benefits|funds, va benefits, sec . 8,
      government benefits|subsidies,
      benefit(s) income|checks|recipients|payments, hud,
      subsidized tenants|applicants|renters|rent(s)|tenancy|tenancies,
      no subsidized`,
    employment: `
      employment, job(s), wages, salary, paycheck(s), work, employer, w 2, w2`,
  },
  patterns: [
    // "Rent must be paid from wages"
    'income|rent must|only @word{0,4} from|through|by @word{0,3} [@employment]',
    // "Rent has to be paid from your wages"
    'income|rent has|needs to @word{0,3} from|through|by @word{0,3} [@employment]',
    // "Only applicants who earn a paycheck"
    'only @person who earn|draw|have|hold @word{0,3} [@employment]',
    // "We require income from work"
    'only|require|requires|need|needs @word{0,2} income from @word{0,3} [@employment]',
    // "Tenants with steady paychecks only"
    '@person with @word{1,3} [@employment] only',
    'only @word{0,3} @person with @word{0,3} [@employment]',
    // "must be currently working"
    '@person|you|. must|should be @degree? [working|earning] !with',
    '@person|you|. must [work] =.|,|and|full|for|at',
    // "people on benefits"
    '@person @auxiliary{0,2} on|receiving|receive|receives|collecting|relying|rely|relies on? @word? [@accommodation|@entitlement] !of|such|like|including',
    // "wages, not benefits", "rather than rely on assistance"
    ', not [@accommodation]',
    '@negative @word{0,2} [@accommodation]',
    // "ideal for voucher holders"
    '@preference [@entitlement] @person',
  ],
  exemptions: [
    'parking|meal|breakfast|travel|gift|drink|spa|ski|solar|energy|tax|transit|farm [@entitlement]',
    // "section 8 of the bylaws"
    '[@entitlement] of the|this|our @word? bylaws|lease|rules|code|covenants|contract|agreement|plat|declaration',
    // "a HUD home"
    '[hud] home|homes|owned|code|foreclosure|statement|tag|standards',
  ],
};
