/** Something to tell the customer, who may not be looking at the app. */
export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id?: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href?: string;
}
