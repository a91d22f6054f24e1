import {expect} from '@playwright/test';

/** Operates the admin console in `page` as an administrator would. */
export const createConsoleDriver = page => {
  const dialog = page.getByRole('dialog').last();

  const clickButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true}).click();
  const getField = label => page.getByLabel(label, {exact: true});
  const selectChoice = label =>
    page.getByRole('radiogroup').getByText(label, {exact: true}).click();
  const openPage = name =>
    page.getByRole('navigation').getByRole('link', {name}).click();

  const fillFields = async valueByLabel => {
    for (const [label, value] of Object.entries(valueByLabel)) {
      await getField(label).fill(value);
    }
  };

  const selectOption = async (label, name) => {
    const input = page.getByRole('combobox', {name: label, exact: true});
    await input.click();
    await page.getByRole('option', {name, exact: true}).click();
    await input.blur();
  };

  const submitDialog = async buttonName => {
    await clickButton(buttonName, dialog);
    await expect(dialog).toBeHidden();
  };

  return {
    page,
    dialog,
    clickButton,
    getField,
    fillFields,
    selectChoice,
    selectOption,
    submitDialog,
    openPage,

    async signIn({username, password}) {
      await fillFields({Username: username, Password: password});
      await clickButton('Sign in');
    },

    async selectRowAction(rowName, actionName) {
      await page.getByRole('button', {name: `Actions for ${rowName}`}).click();
      await page
        .getByRole('menu', {name: `Actions for ${rowName}`})
        .getByRole('menuitem', {name: actionName})
        .click();
    },

    async openPanel(displayName) {
      await openPage('Panels');
      await page
        .getByRole('region', {name: 'Panel owners'})
        .getByRole('link', {name: displayName})
        .click();
      await expect(
        page.getByRole('heading', {name: displayName}),
      ).toBeVisible();
    },

    /** `targets` maps the label of each target field to the option to select. */
    async addKey({type, targets, label}) {
      await clickButton('Add key');
      await selectChoice(type);
      for (const [fieldLabel, name] of Object.entries(targets)) {
        await selectOption(fieldLabel, name);
      }
      if (label) {
        await fillFields({Label: label});
      }
      await submitDialog('Add key');
    },

    async savePanel() {
      await clickButton('Save panel');
      await expect(
        page.getByRole('region', {name: 'Unsaved changes'}),
      ).toBeHidden();
    },

    /** Publishes the show's only program feed. */
    async startPublishing() {
      await openPage('Channels');
      await clickButton('Publish from this computer');
      await selectOption('Audio input', 'Fake Audio Input 1');
      await submitDialog('Start publishing');
      await expect(page.getByText('Signal present')).toBeVisible();
    },
  };
};
