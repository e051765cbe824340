export const CONTENT_URL_PATTERN = '**/content?*';

/** Leaves the requests that match `urlPattern` unanswered until the returned function aborts them. */
export async function suspendRequests(page, urlPattern) {
  let abortRequests;
  const abortSignal = new Promise((resolve) => (abortRequests = resolve));
  await page.route(urlPattern, (route) => abortSignal.then(() => route.abort()));
  return abortRequests;
}

/** Answers content downloads with `fields` in place of the server's. */
export function overrideContent(page, fields) {
  return page.route(CONTENT_URL_PATTERN, async (route) => {
    const response = await route.fetch({ headers: { authorization: route.request().headers().authorization } });
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
