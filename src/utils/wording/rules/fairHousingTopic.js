/** Returns the topic of a protected class, given the name that the agent reads. */
export function createFairHousingTopic(className) {
  return {
    category: 'fairHousing',
    reason: `It describes people by ${className}, which fair housing rules can prohibit.`,
  };
}
