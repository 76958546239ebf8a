const toText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

// An array repeats its key, as in a query string that names a parameter twice.
function listFormEntries(fields) {
  return Object.entries(typeof fields === 'string' ? { [toText(fields)]: '' } : (fields ?? {}))
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((item) => [key, toText(item)]));
}

/** Sends the request that an endpoint's row built to its `route`, such as "GET /lists/:name". */
export function callEndpoint(client, route, { params, query, body, file }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_placeholder, key) => encodeURIComponent(toText(params[key])));
  const pathWithQuery = `${path}?${new URLSearchParams(listFormEntries(query))}`;
  if (method === 'GET') return client.request(pathWithQuery);
  if (!file) return client.post(pathWithQuery, body);
  const form = new FormData();
  for (const [key, value] of listFormEntries(body)) form.append(key, value);
  form.append('file', new Blob([file]), 'upload');
  return client.post(pathWithQuery, form);
}
