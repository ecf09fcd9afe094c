/** In a browser, Expo's sheet and checkbox lose the names that a phone reads out. This restores them. */
export function nameControls(): void {
  new MutationObserver(() => {
    for (const sheet of document.querySelectorAll('body > [data-vaul-drawer]')) {
      sheet.ariaLabel = sheet.querySelector('h1')?.textContent ?? null;
    }
    for (const box of document.querySelectorAll('[aria-label] > input[type=checkbox]')) {
      box.ariaLabel = box.parentElement?.ariaLabel ?? null;
      box.parentElement?.removeAttribute('aria-label');
    }
  }).observe(document.body, { childList: true, subtree: true });
}
