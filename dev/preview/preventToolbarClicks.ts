/**
 * A browser follows a tap with a click, and Android does not. That click would reach the backdrop
 * of the dialog that a toolbar button has just opened, and close it.
 */
export function preventToolbarClicks(): void {
  document.addEventListener('touchend', (event) => {
    const isOnToolbar = event.target instanceof Element && event.target.closest('[role=toolbar]');
    if (isOnToolbar && event.cancelable) event.preventDefault();
  });
}
