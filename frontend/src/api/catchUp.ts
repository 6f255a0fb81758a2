import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { installOfflineApp } from '@/device/offlineApp';
import { isOnline, useConnection } from '@/store/connection';
import { refreshTable } from './ingredients';
import { syncNow } from './sync';

function catchUp(): void {
  void syncNow();
  void refreshTable();
}

/**
 * Syncs at launch, on reconnect and on return to the app. It starts with the signed-in screens,
 * when `beforeReplay` tasks are registered and the Paywall can open.
 */
export function useCatchUp(): void {
  useEffect(() => {
    catchUp();
    installOfflineApp();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') catchUp();
    });
    const unsubscribe = useConnection.subscribe((now, before) => {
      if (isOnline(now) && !isOnline(before)) catchUp();
    });
    return () => {
      appState.remove();
      unsubscribe();
    };
  }, []);
}
