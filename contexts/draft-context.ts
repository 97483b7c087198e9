import { createContext, use } from 'react';

import { useStore } from 'zustand';

import { type Draft, hasDraftContent } from '@/domain/draft/draft';
import type { DraftActions } from '@/services/drafts/draft-actions';
import type { DraftState, DraftStore } from '@/services/drafts/draft-store';

export interface DraftContextValue {
  store: DraftStore;
  actions: DraftActions;
}

export const DraftContext = createContext<DraftContextValue | null>(null);

export function useDraftContext(): DraftContextValue {
  const value = use(DraftContext);
  if (!value) throw new Error('useDraftContext requires a DraftProvider');
  return value;
}

export function useDraftState<Value>(selectValue: (state: DraftState) => Value): Value {
  return useStore(useDraftContext().store, selectValue);
}

export function useDraft(): Draft {
  return useDraftState((state) => state.draft);
}

export function useDraftActions(): DraftActions {
  return useDraftContext().actions;
}

export function useHasUnsentDraft(): boolean {
  return useDraftState((state) => hasDraftContent(state.draft));
}
