export const ROUTES = {
  newReport: 'New',
  history: 'History',
  settings: 'Settings',
  generating: 'Generating',
  report: 'Report',
  property: 'Property',
};
