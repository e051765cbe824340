import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Today's date in the time zone of the test browsers. */
export function getToday() {
  return new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Tokyo' });
}

export function createCredentials() {
  return { email: `learner-${randomUUID()}@example.com`, password: 'correct horse battery' };
}

export async function callApi(path, { token = undefined, body = undefined, method = body ? 'POST' : 'GET' } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export function buildProgress(word, fields) {
  const defaults = {
    phase: 'studying',
    step1Streak: 0,
    step2Correct: 0,
    lastStep2At: null,
    wrongCount: 0,
    memorisedAt: null,
  };
  return { wordId: word.id, ...defaults, updatedAt: new Date().toISOString(), ...fields };
}

/**
 * Signs up a learner through the API. By default the learner has chosen Hotels and has done
 * today's Daily Quiz, so sign-in leads to Home. `content` is the first industry's, in list order.
 */
export async function createLearner({ industryNames = ['Hotels'], isPremium = false, settings = {} } = {}) {
  const credentials = createCredentials();
  const { token } = await callApi('/auth/signup', { body: credentials });
  const syncData = (body = {}) => callApi('/sync', { token, body });
  if (isPremium) {
    const productId = 'premium.yearly';
    const receipt = JSON.stringify({
      transactionId: randomUUID(),
      productId,
      expiresAt: new Date(Date.now() + 365 * DAY_MS),
    });
    await callApi('/entitlements/verify', { token, body: { store: 'apple', productId, receipt } });
  }

  const { industries } = await callApi('/industries', { token });
  const selectedIndustryIds = industryNames.map((name) => industries.find((industry) => industry.nameEn === name).id);
  await syncData({ settings: { selectedIndustryIds, dailyQuizLastDate: getToday(), ...settings } });

  const content = await callApi(`/content?industryId=${selectedIndustryIds[0]}`, { token });
  const compareSortOrder = (left, right) => left.sortOrder - right.sortOrder;
  content.units.sort(compareSortOrder);
  content.dialogues.sort(compareSortOrder);
  content.words = content.units.flatMap((unit) =>
    content.words.filter((word) => word.unitId === unit.id).sort(compareSortOrder),
  );
  return { ...credentials, token, content, syncData };
}
