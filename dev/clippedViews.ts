/**
 * The browser scrolls a view with `overflow: hidden` to reveal a focused input, for example
 * while a sheet slides in. On a phone such a view never scrolls, so this reverts it.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}
