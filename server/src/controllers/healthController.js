export async function checkHealth(request, response) {
  await request.app.locals.database.authenticate();
  response.json({ status: 'ok' });
}
