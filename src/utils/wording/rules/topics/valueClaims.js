export default {
  topic: {
    category: 'unverifiableClaim',
    reason: 'It promises a financial result that nobody can verify.',
  },
  vocabulary: {
    promise: `guaranteed, sure, certain, bound, will, will only, can only`,
    gain: `
      appreciation, return(s), income, profit(s), cash flow, roi, rental income,
      appreciate|increase|rise|grow|double in value, go up in value,
      pay for itself`,
    valueClaim: `
      not lose|miss investment, risk free investment, below market value,
      instant equity, lowest price|taxes in,
      values are rising|soaring|climbing|skyrocketing`,
  },
  patterns: [
    '[@valueClaim]',
    '[@promise] to? @gain',
    '[guaranteed|sure|certain|bound] to appreciate',
  ],
  exemptions: [],
};
