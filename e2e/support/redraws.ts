import type { Page } from '@playwright/test';

/**
 * Records where React runs a component, through the hook that it offers its developer tools: a card's test id,
 * `footer`, or the text elsewhere. Watching the DOM would miss a component that runs and draws the same thing. Call it before
 * the page loads. The function that it returns gives the places since it was last called.
 */
export const watchRedraws = async (page: Page) => {
  await page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const places = new Set<string>();
    const elementOf = (fiber) => {
      for (const step of ['child', 'return']) {
        for (let node = fiber; node; node = node[step]) if (node.stateNode instanceof Element) return node.stateNode;
      }
    };
    const visit = (fiber) => {
      if (fiber.flags & PERFORMED_WORK) {
        const element = elementOf(fiber);
        const footer = document.querySelector('[data-testid=footer-figure]')?.closest('[aria-live]')?.parentElement;
        const card = element?.closest('[data-testid^=card-]')?.dataset.testid;
        places.add(card ?? (footer?.contains(element) ? 'footer' : `elsewhere: ${element?.textContent.slice(0, 60)}`));
      }
      // React leaves the children of an untouched component as they were, old flags and all.
      if (fiber.child !== fiber.alternate?.child)
        for (let child = fiber.child; child; child = child.sibling) visit(child);
    };
    Object.assign(window, {
      redrawnPlaces: places,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_, root) => visit(root.current),
      },
    });
  });
  return () =>
    page.evaluate(() => {
      const places = [...window['redrawnPlaces']].sort();
      window['redrawnPlaces'].clear();
      return places;
    });
};
