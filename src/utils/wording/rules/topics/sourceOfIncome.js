import { createFairHousingTopic } from '../fairHousingTopic.js';

export default {
  topic: createFairHousingTopic('source of income'),
  vocabulary: {
    group: `
      must be employed|working, must work, gainfully|steadily employed,
      must have|hold a job, must have|hold a steady|stable|regular|salaried job,
      must have|hold a full time, must have full time|employment,
      working people|professionals|tenants|applicants|individuals|persons only,
      professionals only, unemployed, jobless, on welfare, on the dole,
      welfare recipient(s), earned|employment|wage|job income only,
      only earned|employment|wage income, w 2 income|employees|earners only,
      w2 income|employees|earners only, wage earners only, private pay only,
      employment is required|mandatory, employment required, handouts`,
    trait: `employed, salaried`,
    accommodation: `
      section|sec 8|eight, section8, voucher(s), hud, vash, hcv, fheps,
      cityfheps, hasa, dss, tanf, snap, ebt, food stamps, ssi, ssdi, welfare,
      social security, disability income|benefits|checks|payments, alimony,
      child|spousal support, unemployment, pension(s), benefits, subsidy,
      subsidies, subsidized, housing authority, fixed income(s),
      public|government|housing|rental|rent|state assistance|aid|program(s),
      assistance program(s), government checks|money|funds|income,
      third party payments|checks, programs`,
    employment: `
      employment, job(s), wages, salary, paycheck(s), work, employer, w 2, w2`,
  },
  patterns: [
    'income|rent must|only @word{0,4} from|through|by @word{0,3} [@employment]',
    'only @word{0,2} income from @word{0,3} [@employment]',
    '@person @auxiliary{0,2} on|receiving|receive|receives|collecting|relying|rely|relies on? @word? [@accommodation]',
    '@person with @word{1,3} [@employment] only',
    'only @word{0,3} @person with @word{0,3} [@employment]',
    ', not [@accommodation]',
    'rather|instead than|of @word? [@accommodation]',
  ],
  exemptions: ['[@accommodation] @person? @be|@auxiliary{1,3} @welcome'],
};
