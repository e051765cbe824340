import { applyContentChanges } from '../domain/content';
import { selectAccount } from './accountSlice';
import { contentReceived, industriesReceived } from './catalogueSlice';
import type { AppThunk } from './store';

export function refreshIndustries(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const account = selectAccount(getState());
    const { industries } = await api.getIndustries(signal);
    const hasChanged = JSON.stringify(industries) !== JSON.stringify(getState().catalogue.industries);
    if (hasChanged && selectAccount(getState()) === account) dispatch(industriesReceived(industries));
  };
}

/** Downloads an industry's changes, or all of it when the entitlement differs from that of the stored copy. */
export function refreshIndustryContent(industryId: string, signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const stateBefore = getState();
    let base = stateBefore.catalogue.contentByIndustryId[industryId];
    let response = await api.getContent({ industryId, since: base?.since }, signal);
    if (base && base.isPremium !== response.isPremium) {
      base = undefined;
      response = await api.getContent({ industryId }, signal);
    }

    const state = getState();
    const isStale =
      selectAccount(state) !== selectAccount(stateBefore) ||
      state.learner.premiumUntil !== stateBefore.learner.premiumUntil;
    if (!isStale) dispatch(contentReceived({ industryId, content: applyContentChanges(base, response) }));
  };
}
