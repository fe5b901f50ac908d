/** The buttons on the top screen whose name holds `name`. The screens beneath stay in the page. */
export const button = (scope, name, options) =>
  scope.getByRole('button', { name, ...options }).filter({ visible: true });

/** The same, where a string must be the whole name. */
export const exactButton = (scope, name) => button(scope, name, { exact: true });
