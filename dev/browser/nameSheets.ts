/** Expo's sheet is a nameless dialog in a browser. This names each after its heading. */
export function nameSheets(): void {
  new MutationObserver(() => {
    for (const sheet of document.querySelectorAll('body > [data-vaul-drawer]')) {
      sheet.ariaLabel = sheet.querySelector('h1')?.textContent ?? null;
    }
  }).observe(document.body, { childList: true });
}
