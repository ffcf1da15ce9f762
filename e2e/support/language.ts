/** Changes the browser's language without a reload. */
export function setDeviceLanguage(page, languageTag) {
  return page.evaluate((language) => {
    if (navigator.languages[0] === language) return;
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}
