import { DEFAULT_SERVICE_NAME } from '@clothing-rental/rules/service';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { http } from '../services/api/client';
import { storage } from '../services/device/storage';
import { useOnline } from './useOnline';

const STORAGE_KEY = 'service';
const UNNAMED = { name: DEFAULT_SERVICE_NAME };

// It belongs to no account, so it is kept apart from the query cache and outlives a sign-out.
const store = createStore(() => ({ ...UNNAMED, isLoading: true }));
const show = (service) => store.setState((shown) => replaceEqualDeep(shown, service), true);

async function load() {
  if (store.getState().isLoading) {
    const stored = await storage.read(STORAGE_KEY);
    if (stored) show(stored);
  }
  const { service } = await http.get('/service');
  show(service);
  await storage.write(STORAGE_KEY, service);
}

let loading = null;

function refresh() {
  loading ??= load()
    .catch(() => store.getState().isLoading && show(UNNAMED))
    .finally(() => {
      loading = null;
    });
}

/** The service's `name`, `supportEmail`, `privacyUrl`, `termsUrl` and `sendsMail`, as last seen. */
export function useService() {
  const isOnline = useOnline();
  useEffect(refresh, [isOnline]);
  return useStore(store);
}
