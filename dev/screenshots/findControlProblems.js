/** Runs in the page. Returns a description of each control that is unlabelled or under 44 points. */
export function findControlProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const controls = document.querySelectorAll(
    'body > div :is(button, input, select, textarea, [role=button], [role=radio], [role=tab])',
  );
  return [...controls]
    .filter(control => control.checkVisibility())
    .flatMap(control => {
      const label = control.getAttribute('aria-label');
      const { width, height } = control.getBoundingClientRect();
      if (!label) {
        return [`A ${control.tagName} has no label`];
      }
      return Math.min(width, height) < MIN_TARGET_SIZE
        ? [`"${label}" is ${width} × ${height}`]
        : [];
    });
}
