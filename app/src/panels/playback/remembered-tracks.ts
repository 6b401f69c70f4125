import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { storedForAccount } from '@/data/account-storage';
import { onAccountChange, useSession } from '@/data/session';
import type { Stored } from '@/platform/device-storage';
import type { TrackChoice } from '@/player/core/track-choice';

const track = z.object({ language: z.string(), name: z.string() }).nullable();
const choice = z.object({ audio: track, subtitles: track });
const NONE: TrackChoice = { audio: null, subtitles: null };

/** The audio and subtitles that the signed-in account last chose on this device. */
export const rememberedTracks = createStore(() => NONE);

function storedChoice(): Stored<TrackChoice> | null {
  const session = useSession.getState();
  return session && storedForAccount(session.user.id, 'tracks', choice);
}

async function restore(): Promise<void> {
  rememberedTracks.setState((await storedChoice()?.load()) ?? NONE);
}

void restore();
onAccountChange(() => void restore());
rememberedTracks.subscribe((next) => void storedChoice()?.save(next));
