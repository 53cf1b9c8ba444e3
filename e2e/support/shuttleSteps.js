/** Opens Shuttle from Home and fills in a ride from the port to Tambak. */
export async function fillRide(app, {date, hour, minute}) {
  await app.getButton('Shuttle').click();
  await app.getButton('Zone: Choose').click();
  await app.getByRole('radio', /^Tambak/).click();
  await app.getField('Drop-off address').fill('Jl. Raya Tambak 12');
  await app.getButton('Pickup date and time: Choose').click();
  await app.getByRole('radio', date).click();
  await app.getByRole('radio', `Hour ${hour}`).click();
  await app.getByRole('radio', `Minute ${minute}`).click();
  await app.getButton('Done').click();
}
