export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const getControl = (page, label) =>
  page.getByLabel(label, {exact: true});

/** Screens below the top of the stack stay in the document, hidden. */
export const getVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const submitServerAddress = async (page, address) => {
  await getControl(page, 'Server address').fill(address);
  await getButton(page, 'Connect').click();
};

export const submitCredentials = async (page, {username, password}) => {
  await getControl(page, 'Username').fill(username);
  await getControl(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
};
