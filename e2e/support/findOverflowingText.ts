/**
 * Runs in the page. Lists visible text that extends past the screen or past a container, except
 * where it scrolls or ends in an ellipsis by design.
 */
export function findOverflowingText(): string[] {
  const TOLERANCE_PX = 2;
  const ICON_GLYPHS = /^[\s\p{Private_Use}]*$/u;

  function measureText(node: Node, element: Element): DOMRect {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return box;
    // Words are measured one by one, because a space at a line break hangs outside its box.
    const wordBoxes = [...(node.textContent ?? '').matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const left = Math.min(...wordBoxes.map((wordBox) => wordBox.left));
    const right = Math.max(...wordBoxes.map((wordBox) => wordBox.right));
    return new DOMRect(left, box.top, right - left, box.height);
  }

  function isOverflowing(text: DOMRect, element: Element): boolean {
    let isInVerticalScroller = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, backgroundColor, transform } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      if (/auto|scroll/.test(overflowX)) return false;
      // A transformed ancestor, such as a collapsed sheet, moves its content off screen by design.
      isInVerticalScroller ||= /auto|scroll/.test(overflowY) || transform !== 'none';
      const hasVisibleEdge = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      const excessX = Math.max(box.left - text.left, text.right - box.right);
      const excessY = isInVerticalScroller
        ? 0
        : Math.max(box.top - text.top, text.bottom - box.bottom);
      if (hasVisibleEdge && Math.max(excessX, excessY) > TOLERANCE_PX) return true;
    }
    return false;
  }

  const overflowingTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const element = node.parentElement?.closest(':not(span)');
    const isVisible = element?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!element || !isVisible || ICON_GLYPHS.test(text)) continue;
    if (isOverflowing(measureText(node, element), element)) overflowingTexts.push(text);
  }
  return overflowingTexts;
}
