import type { Monitor } from '@/services/monitor';
// React Native's own fetch ignores the `redirect` option.
import { fetch } from 'expo/fetch';
import { ignoreError } from './promises';

const REQUEST_TIMEOUT_MS = 10_000;

type MonitorUrls = { event: string; deletion: string };

async function postJson(url: string, body: object): Promise<void> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      // A cookie would link the install IDs from before and after a deletion.
      credentials: 'omit',
      // A redirect could lead to HTTP, or to an unrelated page whose 200 would count as success.
      redirect: 'error',
      signal: abortController.signal,
    });
    if (!response.ok) {
      throw new Error(`Monitor request was refused: url=${url}, status=${response.status}`);
    }
  }
  finally {
    clearTimeout(timer);
  }
}

export function createMonitor(urls: MonitorUrls | null): Monitor {
  return {
    isConfigured: urls !== null,
    track(event) {
      if (urls) {
        // Events are best effort.
        postJson(urls.event, event).catch(ignoreError);
      }
    },
    async requestDeletion(installId) {
      if (!urls) {
        throw new Error('requestDeletion was called without a deletion URL: isConfigured=false');
      }
      await postJson(urls.deletion, { installId });
    },
  };
}
