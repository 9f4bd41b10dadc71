/** section is an element of REPORT_SECTIONS, and report may be partial. */
export function hasSectionContent(section, report) {
  const value = report[section.fields[0]];
  return typeof value === 'number' || value?.length > 0;
}
