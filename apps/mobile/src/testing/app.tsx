import type { Dream, Profile } from '@ruya/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { currentSession, profileAtom, ProfileContext, setProfile, startSession } from '@/api';

export const PROFILE: Profile = {
  id: 'deniz',
  displayName: 'Deniz',
  birthDate: '1995-03-01',
  gender: 'female',
  notifyDaily: false,
  dataConsent: true,
  signOverride: null,
  sign: 'pisces',
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const DREAM: Dream = {
  id: '5b0c7a3e-6f0d-4b53-9d55-0f6f4f1d2a10',
  userId: PROFILE.id,
  title: null,
  text: 'Bahçede kocaman bir yılan gördüm.',
  dreamDate: '2027-01-05',
  status: 'ready',
  summary: 'Bahçede bir yılanla karşılaşıyorsun.',
  symbols: [{ id: 'yilan', symbol: 'yılan', meaning: 'Kabuk değiştirmeyi anlatır.' }],
  psychMessage: 'İçinde bir şey değişmek istiyor olabilir.',
  guidance: 'Sezgine kulak ver.',
  affirmation: 'Değişime yer açıyorum.',
  found: [{ id: 'yilan', symbol: 'yılan', start: 20, end: 25 }],
  writer: 'lexicon',
  signAtTime: 'pisces',
  errorCode: null,
  favorite: false,
  outdated: false,
  createdAt: '2027-01-05T06:00:00.000Z',
};

interface Sent {
  route: string;
  body: unknown;
  authorization?: string;
}

export const refusal = (status: number, code: string, message = code): Response =>
  new Response(JSON.stringify({ code, message }), { status });

/** Answers `fetch` by route, such as `'GET /me'`. Any other route is a lost connection. Returns what was sent. */
export function serve(routes: Record<string, (sent: Sent) => unknown>): Sent[] {
  const log: Sent[] = [];
  globalThis.fetch = async (url, { method, body, headers } = {}) => {
    const route = `${method} ${String(url).replace('/api', '')}`;
    const sent = { route, body: body && JSON.parse(String(body)), ...headers };
    log.push(sent);
    const answer = routes[route];
    if (!answer) throw new TypeError('Network request failed');
    const reply = await answer(sent);
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  };
  return log;
}

export async function signInAs(profile: Profile = PROFILE): Promise<void> {
  await startSession({
    userId: profile.id,
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    deviceKey: 'device',
  });
  setProfile(profile);
}

function WithProfile({ children }: { children: ReactNode }): ReactNode {
  const profile = useAtomValue(profileAtom);
  return profile && profile !== 'missing' && <ProfileContext value={profile}>{children}</ProfileContext>;
}

/** Renders a screen or a part as the journal does: signed in, with a profile and her cache. */
export async function renderSignedIn(ui: ReactNode): Promise<ReturnType<typeof render>> {
  if (!currentSession()) await signInAs();
  const client = currentSession()?.cache.client;
  return render(
    <>
      {client && (
        <QueryClientProvider client={client}>
          <WithProfile>{ui}</WithProfile>
        </QueryClientProvider>
      )}
    </>,
  );
}
