export default {
  topic: {
    category: 'unverifiableClaim',
    reason: 'It makes a claim about the area that a photo cannot support.',
  },
  vocabulary: {
    locationClaim: `
      up and coming, gentrifying, never floods|flooded, no flood risk,
      friendly|great|good|nice|wonderful|quiet|friendliest neighbors`,
  },
  patterns: [
    '[@locationClaim]',
    '[best|finest|hottest] neighborhood|street|block|location =in',
  ],
  exemptions: [],
};
