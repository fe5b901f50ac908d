import { router, type Href } from 'expo-router';

const FIRST_SCREENS: Href[] = ['/modem', '/support', '/more'];

/**
 * For a link that may lead into another tab. A tab that was never opened would otherwise start at
 * the linked screen, with its own first screen out of reach.
 */
export function openInTab(href: Href): void {
  // Navigating alone would put a second first screen on top of the tab's inner ones.
  if (FIRST_SCREENS.includes(href)) router.dismissTo(href);
  router.navigate(href, { withAnchor: true });
}
