/** The device's language and region, such as "en-US". */
export function deviceLocale() {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
