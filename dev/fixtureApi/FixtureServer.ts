import type { AuthResponse, ContentResponse, ErrorCode, SyncRequest, SyncResponse } from '@genba/api-types';
import { type ContentItems, lockPaidContent } from '@genba/mobile/domain/content';
import { EMPTY_LEARNER_DATA } from '@genba/mobile/domain/learnerData';
import { buildTables, mergeRows, type RowLists } from '@genba/mobile/domain/learnerRows';
import { type AxiosAdapter, AxiosError } from 'axios';

import hotelsFixture from './fixtures/hotels.json';
import industriesFixture from './fixtures/industries.json';

export interface FixtureRequest {
  /** The method and path, such as `POST /sync`. */
  route: string;
  params: Record<string, string | undefined>;
  body: unknown;
}

type Handler = (request: FixtureRequest) => unknown;

/** A handler throws it to send an error response. */
export class FixtureError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`Fixture error response: status=${status}, code=${code}`);
  }
}

export const hotels = hotelsFixture as ContentItems & { industryId: string };

/** Serves the API's routes in memory from JSON fixtures, for one learner. */
export class FixtureServer {
  readonly requests: FixtureRequest[] = [];
  isReachable = true;
  userId = '00000000-0000-4000-8000-000000000001';
  premiumUntil: string | null = null;
  settings = EMPTY_LEARNER_DATA.syncedSettings;
  tables = EMPTY_LEARNER_DATA.synced;
  revision = 1;

  /** By route. A test adds or replaces entries; a route without one answers 404. */
  readonly handlers: Record<string, Handler> = {
    'POST /auth/signup': () => this.createAuthResponse(),
    'POST /auth/login': () => this.createAuthResponse(),
    'POST /auth/apple': () => this.createAuthResponse(),
    'POST /auth/password-reset/request': () => null,
    'POST /auth/password-reset/confirm': () => this.createAuthResponse(),
    'POST /auth/logout': () => null,
    'DELETE /account': () => null,
    'GET /industries': () => industriesFixture,
    'GET /content': ({ params }) => this.getContent(params),
    'POST /sync': ({ body }) => this.syncLearnerData(body as SyncRequest),
  };

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request: FixtureRequest = {
      route: `${config.method?.toUpperCase()} ${decodeURIComponent(config.url ?? '')}`,
      params: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : null,
    };
    this.requests.push(request);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const handler = this.handlers[request.route];
      if (!handler) throw new FixtureError(404, 'not_found');
      return { ...response, data: JSON.stringify(await handler(request)) };
    } catch (error) {
      if (!(error instanceof FixtureError)) throw error;
      const data = { code: error.code, message: error.message, fields: [] };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  /** Stores rows as another device's sync would. */
  storeRows(rows: Partial<RowLists>): void {
    this.tables = buildTables((name) => mergeRows(name, this.tables[name], rows[name] ?? []));
    this.revision += 1;
  }

  createAuthResponse(): AuthResponse {
    const { userId: id, premiumUntil, settings } = this;
    return {
      token: `token-${id}`,
      user: { ...settings, id, email: 'learner@example.com', createdAt: '2027-01-01T00:00:00.000Z', premiumUntil },
    };
  }

  syncLearnerData({ cursor = 0, settings, ...rows }: SyncRequest): SyncResponse {
    const isCursorAhead = cursor > this.revision;
    this.settings = { ...this.settings, ...settings };
    this.storeRows(rows);
    return {
      cursor: this.revision,
      hasMore: false,
      isCursorAhead,
      progress: Object.values(this.tables.progress),
      bookmarks: Object.values(this.tables.bookmarks),
      events: Object.values(this.tables.events),
      settings: this.settings,
      premiumUntil: this.premiumUntil,
      rejected: [],
    };
  }

  getContent({ industryId, since }: FixtureRequest['params']): ContentResponse {
    const nextSince = '2027-01-01T00:00:00.000Z';
    const hasItems = industryId === hotels.industryId && since === undefined;
    const fullContent = {
      ...(hasItems ? hotels : { units: [], words: [], dialogues: [], articles: [] }),
      since: nextSince,
      isPremium: true,
    };
    const { units, words, dialogues, articles, isPremium } = this.premiumUntil
      ? fullContent
      : lockPaidContent(fullContent);
    return { industries: [], units, words, dialogues, articles, tombstones: [], nextSince, isPremium };
  }
}
