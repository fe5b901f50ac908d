import { router, type Href } from 'expo-router';

/**
 * For a link that may lead into another tab. A tab that was never opened would otherwise start at
 * the linked screen, with its own first screen out of reach.
 */
export const openInTab = (href: Href): void => router.navigate(href, { withAnchor: true });
