/**
 * Gesture Handler's `Pressable` fires on `pointerup`. A browser follows a touch with a `click` at the
 * same point, which would press whatever the next screen shows there. A phone sends no such event.
 */
export function blockStrayClicks(): void {
  let touchedElement: Element | null = null;

  document.addEventListener(
    'pointerdown',
    event => {
      touchedElement =
        event.pointerType === 'touch' ? (event.target as Element) : null;
    },
    {capture: true},
  );
  document.addEventListener(
    'click',
    event => {
      if (event.isTrusted && touchedElement?.checkVisibility() === false) {
        event.stopPropagation();
      }
      touchedElement = null;
    },
    {capture: true},
  );
}
