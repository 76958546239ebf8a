const MIN_TARGET_SIZE = 44;
const OVERFLOW_TOLERANCE = 2;

/** Describes each visible control that is smaller than MIN_TARGET_SIZE in either direction. */
export function listSmallTargets(page) {
  return page.evaluate((minimumSize) => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
    return [...document.querySelectorAll(roles.map((role) => `[role="${role}"]`).join())]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
      .map(
        ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
          `"${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} px`,
      );
  }, MIN_TARGET_SIZE);
}

/** Describes each visible element with text that sticks out sideways from a parent that does not scroll. */
export function listOverflows(page) {
  return page.evaluate((tolerance) => {
    function measureOverflow(element) {
      const { position, marginLeft, marginRight, display } = getComputedStyle(element);
      const parent = element.parentElement;
      const isExempt =
        ['absolute', 'fixed'].includes(position) ||
        display === 'inline' ||
        getComputedStyle(parent).overflowX === 'auto';
      if (isExempt || parent.offsetWidth === 0) return 0;
      const [box, parentBox] = [element.getBoundingClientRect(), parent.getBoundingClientRect()];
      // A negative margin reaches outside on purpose.
      const getInset = (margin) => Math.min(parseFloat(margin), 0);
      return Math.max(
        parentBox.left - box.left + getInset(marginLeft),
        box.right - parentBox.right + getInset(marginRight),
      );
    }
    return [...document.querySelectorAll('div, button')]
      .filter((element) => element.checkVisibility() && measureOverflow(element) > tolerance)
      .filter((element) => element.textContent && !element.closest('[aria-hidden="true"]'))
      .map(
        (element) => `"${element.textContent.slice(0, 60)}" overflows by ${Math.round(measureOverflow(element))} px`,
      );
  }, OVERFLOW_TOLERANCE);
}
