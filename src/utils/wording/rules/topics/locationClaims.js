export default {
  topic: {
    category: 'unverifiableClaim',
    reason: 'It makes a claim about the area that a photo cannot support.',
  },
  vocabulary: {
    locationClaim: `
      up and coming, gentrifying, never floods|flooded, no flood risk,
      friendly|great|good|nice|wonderful|quiet|friendliest neighbors,
      best|finest|hottest neighborhood(s)|street|block|location in`,
  },
  patterns: ['[@locationClaim]'],
  exemptions: [],
};
