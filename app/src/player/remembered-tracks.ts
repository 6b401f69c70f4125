import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { stored } from '@/platform/device-storage';
import type { TrackChoice } from './core/track-choice';

const track = z.object({ language: z.string(), name: z.string() }).nullable();
const storedChoice = stored('tracks', z.object({ audio: track, subtitles: track }));

/** The audio and subtitles last chosen on this device. */
export const rememberedTracks = createStore<TrackChoice>(() => ({ audio: null, subtitles: null }));

void storedChoice.load().then((choice) => {
  if (choice) rememberedTracks.setState(choice);
  rememberedTracks.subscribe((next) => void storedChoice.save(next));
});
