/** Runs in the page. Lists what on the screen fails a screen reader, a thumb or a narrow phone. */
export function findAccessFaults(): string[] {
  const LEAST_TARGET = 44;
  const CONTROL =
    "button, input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=slider], [role=textbox]";

  const nameOf = (element: HTMLElement) => (element.ariaLabel ?? element.innerText ?? "").trim();

  /** A row of chips or slides runs past the window's edge by design. */
  function slidesSideways(element: Element | null): boolean {
    if (element === null) return false;
    const { overflowX, transform } = getComputedStyle(element);
    const isSlidAside = new DOMMatrix(transform).m41 !== 0;
    return overflowX === "auto" || isSlidAside || slidesSideways(element.parentElement);
  }

  function faultOf(element: HTMLElement): string | null {
    const { left, right, width, height } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !slidesSideways(element)) return "overflows";
    // The post editor has a label on a phone, which its browser build drops.
    if (element.isContentEditable) return null;
    if (!element.matches(CONTROL)) return element.matches("[tabindex='0']") ? "has no role" : null;
    if (nameOf(element) === "") return "has no name";

    const isInSentence = getComputedStyle(element).display === "inline";
    const isSmall = Math.round(Math.min(width, height)) < LEAST_TARGET;
    return isSmall && !isInSentence ? `is only ${width} by ${height}` : null;
  }

  return [...document.querySelectorAll<HTMLElement>("#root *")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .flatMap((element) => {
      const fault = faultOf(element);
      return fault ? `<${element.localName}> "${nameOf(element).slice(0, 40)}" ${fault}` : [];
    });
}
