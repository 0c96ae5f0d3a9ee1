// These functions run in the page, so each is self-contained.

/** Lists the controls without a name or a 44-point target, and the text that is cut off. */
export function listLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const listShownElements = (selector) =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter(
      (element) =>
        !element.closest('[aria-hidden=true]') &&
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    );
  const getName = (element) =>
    (element.ariaLabel || element.textContent).replace(/\p{Co}/gu, '').trim();

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function findControlProblem(control) {
    const { width, height } = control.getBoundingClientRect();
    if (!getName(control)) return `has no name: ${control.outerHTML.slice(0, 80)}`;
    if (control.querySelector(CONTROL_SELECTOR)) return 'contains another control';
    return (
      Math.min(width, height) < MIN_TARGET_SIZE && `is ${Math.round(width)}x${Math.round(height)}`
    );
  }

  function findTextProblem(element) {
    const { left, right } = element.getBoundingClientRect();
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    if (isTruncated && /^[-−+]?€?[\d.,]+%?$/.test(element.textContent))
      return 'is a truncated number';
    if (isInHorizontalScroller(element)) return false;
    return right > element.parentElement.getBoundingClientRect().right + 1 ||
      left < 0 ||
      right > innerWidth
      ? 'overflows'
      : false;
  }

  const describeProblems = (elements, findProblem) =>
    elements.flatMap((element) => {
      const problem = findProblem(element);
      return problem ? [`"${getName(element).slice(0, 50)}" ${problem}`] : [];
    });

  return [
    ...describeProblems(listShownElements(CONTROL_SELECTOR), findControlProblem),
    ...describeProblems(listShownElements('[dir=auto]'), findTextProblem),
  ];
}

/** Enlarges text as a phone's text-size setting does. Tab titles do not scale there either. */
export function scaleText(factor) {
  const TEXT_SELECTOR =
    ':is([dir=auto], input, textarea):not([aria-hidden], [data-scaled], [role=tablist]:last-child > [role=tab] *)';

  new MutationObserver(() => {
    const measurements = [...document.querySelectorAll(TEXT_SELECTOR)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.dataset.scaled = '';
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
