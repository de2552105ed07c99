/**
 * Makes scroll bars, autofill and the page behind the app follow the user's choice of appearance.
 */
export function matchSystemLook(choice, colors) {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  document.body.style.backgroundColor = colors.page;
}
