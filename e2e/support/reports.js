export const openSupport = (page) => page.getByRole('tab', { name: 'Support' }).click();

export const descriptionField = (page) => page.getByLabel('Describe the problem');

/** The timeline's steps that have happened. */
export const doneSteps = (page) =>
  page
    .getByTestId('timeline')
    .getByRole('listitem')
    .filter({ has: page.getByRole('img', { name: 'Done' }) });
