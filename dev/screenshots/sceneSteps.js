export const PROFILE = { agentName: 'Agent Name', agency: 'Agency Name' };
export const LONG_NAME =
  '12750 North Lakeshore Promenade, The Residences at Château Montclair, Unit 2204';
export const LONG_NOTES = 'The seller moves out on Friday. '.repeat(15);

export function scrollIntoView(locator, block = 'start') {
  return locator.evaluate((element, alignment) => {
    element.scrollIntoView({ block: alignment });
    window.scrollTo(0, 0);
  }, block);
}

/** Scrolls a report section to the top of its list, clear of the Report's top bar. */
export function scrollToSection(app, sectionKey) {
  return app.page.getByTestId(`section-${sectionKey}`).evaluate(element => {
    element.style.scrollMarginTop = '124px';
    element.scrollIntoView();
    window.scrollTo(0, 0);
  });
}
