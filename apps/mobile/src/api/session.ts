import { type Profile, profileSchema, type Tokens } from '@ruya/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { atom, getDefaultStore } from 'jotai';
import { createContext, use } from 'react';
import * as z from 'zod';
import { kept, keptFor, type Kept, wipeAccount } from '@/device/kept';
import { storage } from '@/device/storage';
import { tokenVault } from '@/device/token-vault';
import { type AccountCache, openCache } from './cache';

export interface Session {
  userId: string;
  cache: AccountCache;
  /** In memory only; a cold start gets a new one with the refresh token. */
  accessToken?: string;
}

const USER_KEY = 'user';
const keptUser = kept(USER_KEY, z.string());
const keptProfile = (userId: string): Kept<Profile> => keptFor(userId, 'profile', profileSchema);

/** Set while a request to delete her account is unanswered, until a refresh shows that the account is still there. */
export const keptDeletion = (userId: string): Kept<boolean> => keptFor(userId, 'deletion-sent', z.boolean());

/** It outlives sign-out: with it, strangers' guesses don't lock her out on this device. */
export const keptDeviceKey = kept('device-key', z.string());

const store = getDefaultStore();
export const sessionAtom = atom<Session | null>(null);
/** `missing` before profile setup; `null` while the server has not said. */
export const profileAtom = atom<Profile | 'missing' | null>(null);
/** Counts the accounts that were deleted from here since the app started. */
export const deletionsAtom = atom(0);

export const currentSession = (): Session | null => store.get(sessionAtom);

function enter(userId: string | null, accessToken?: string): void {
  currentSession()?.cache.close();
  store.set(profileAtom, userId ? keptProfile(userId).read() : null);
  store.set(sessionAtom, userId ? { userId, cache: openCache(userId), accessToken } : null);
}

/** Picks up where the last run stopped, without the network; and follows the browser's other tabs. */
export function resumeSession(): void {
  enter(keptUser.read());
  storage.watch(USER_KEY, () => enter(keptUser.read()));
}

export async function startSession(tokens: Tokens): Promise<void> {
  if (currentSession()) endSession({ keepDrafts: true });
  await tokenVault.write(tokens.refreshToken);
  keptDeviceKey.write(tokens.deviceKey);
  keptUser.write(tokens.userId);
  enter(tokens.userId, tokens.accessToken);
}

/** What was fetched always goes. A session that ended by itself leaves her drafts for the next sign-in. */
export function endSession({ keepDrafts }: { keepDrafts: boolean }): void {
  const session = currentSession();
  if (!session) return;
  enter(null);
  keptUser.remove();
  keptProfile(session.userId).remove();
  keptDeletion(session.userId).remove();
  if (!keepDrafts) wipeAccount(session.userId);
  void tokenVault.clear();
}

/** Her account is gone, so no sign-in is left for her drafts to wait for. */
export function endDeletedSession(): void {
  endSession({ keepDrafts: false });
  store.set(deletionsAtom, (count) => count + 1);
}

export function setProfile(profile: Profile): void {
  if (profile.id !== currentSession()?.userId) return;
  keptProfile(profile.id).write(profile);
  // Every screen reads it, so one that has not changed must stay the same object.
  store.set(profileAtom, (shown) => replaceEqualDeep(shown, profile));
}

/** Handed down by the journal's layout: a screen that React is still drawing as her session ends keeps its profile. */
export const ProfileContext = createContext<Profile | null>(null);

/** For screens under `app/(journal)`, which open only with a profile. Its `id` is her user id. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile is for routes under app/(journal)');
  return profile;
}
