/** Maps a roiScore of 1 to 10 to 'High', 'Medium' or 'Low'. */
export function derivePotential(roiScore) {
  if (roiScore >= 7) {
    return 'High';
  }
  return roiScore >= 4 ? 'Medium' : 'Low';
}
