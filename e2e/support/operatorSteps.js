/** Sunday 10 January, 09:00 WIB: on sale, and valid for check-in, when a test starts. */
export const TODAY_DEPART_AT = '2027-01-10T02:00:00.000Z';

/** Holds a QR code in front of the simulated camera. Null takes it away. */
export const setCodeInView = (app, code) =>
  app.page.evaluate(text => {
    window.codeInView = text;
  }, code);

/** Sets the TimeField with this `label` to an `HH:mm` time. */
export async function pickTime({app, t}, label, time) {
  const [hour, minute] = time.split(':');
  await app.getButton(new RegExp(`^${label}:`)).click();
  await app.getByRole('radio', `${t('pickers.hour')} ${hour}`).click();
  await app.getByRole('radio', `${t('pickers.minute')} ${minute}`).click();
  await app.getButton(t('common.done')).click();
}

/** Sets the DateField with this `label` to a date of the open month, given as `31 Jan 2027`. */
export async function pickDate({app}, label, date) {
  await app.getButton(new RegExp(`^${label}:`)).click();
  await app.getButton(new RegExp(`^\\w+ ${date}$`)).click();
}
