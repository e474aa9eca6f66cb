/** Drives the app inside the preview `page` by role and name. Covered screens are ignored. */
export function createPhone(page) {
  const app = page.getByRole('main');
  const findVisible = locator => locator.filter({ visible: true }).first();
  const getByRole = (role, name) => findVisible(app.getByRole(role, { name, exact: true }));

  const phone = {
    page,
    getByRole,
    getByText: text => findVisible(app.getByText(text, { exact: true })),
    pressButton: name => getByRole('button', name).click(),
    openTab: name => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),

    async openSetting(name) {
      await phone.openTab(/^Settings/);
      await phone.pressButton(new RegExp(`^${name}`));
    },

    /** Opens the stand-in picker with the button `name`, and confirms `date`. */
    async pickDate(name, date) {
      await phone.pressButton(name);
      await phone.fillField('YYYY-MM-DD', date);
      await phone.pressButton('Done');
    },

    /** Completes the open Sign In screen with the code from the panel's mail list. */
    async signIn(email) {
      await phone.fillField('Email', email);
      await phone.pressButton('Send code');
      const subject = page
        .getByRole('region', { name: 'Sent mail' })
        .getByText(`${email}: `)
        .first();
      await phone.fillField('Code', /\d{6}/.exec(await subject.textContent())[0]);
    },
  };
  return phone;
}
