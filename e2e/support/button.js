export const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
