import { episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { momentFields, momentsApi, type Moment } from '@movietv/domain/catalog/moments-api';
import type { Span } from '@movietv/domain/catalog/spans';
import { theirsOf } from '@movietv/domain/edits';
import { ApiError } from '@movietv/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/data/call';
import { keyOf } from '@/data/queries';
import { queryClient } from '@/data/query-client';
import { describeIssue } from '@/strings/describe-error';

/** What is marked and not yet saved. `was` is the saved moment that is being changed. */
type Draft = Partial<Span> & { was?: Moment };

export interface Marking {
  draft: Draft;
  /** Set once the marks hold at least a second. Until the end is marked, it runs to the playhead. */
  span?: Span;
  name: { typed: string; error?: string };
  saving: boolean;
  error: unknown;
  typeName: (typed: string) => void;
  markStart: () => void;
  markEnd: () => void;
  edit: (moment: Moment) => void;
  clear: () => void;
  saveMoment: (artistName: string) => void;
  saveIntro: () => void;
  saveCredits: () => void;
}

export function useMarking(episodeId: string, playheadSec: number): Marking {
  const params = { id: episodeId };
  const [draft, setDraft] = useState<Draft>({});
  const [name, setName] = useState<Marking['name']>({ typed: '' });
  const { was, startSec, endSec = playheadSec } = draft;
  const span = startSec !== undefined && startSec < endSec ? { startSec, endSec } : undefined;

  const { mutate, isPending, error } = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    // Saves take turns, and each starts from the episode as the one before left it.
    scope: { id: episodeId },
    onSettled: () => queryClient.invalidateQueries(),
  });

  function begin(next: Draft, typed: string): void {
    setDraft(next);
    setName({ typed });
  }

  /** The video plays on, so the marks are freed for the next moment at once. A failure brings them back. */
  function saveSpan(send: (span: Span) => Promise<unknown>): void {
    if (!span) return mutate(() => Promise.reject(new ApiError('range_backwards')));
    begin({}, '');
    mutate(() =>
      send(span).catch((failure: unknown) => {
        begin({ ...span, was: was && { ...was, ...theirsOf(failure) } }, name.typed);
        throw failure;
      }),
    );
  }

  function mark(marks: { intro: Span } | { creditsStartSec: number }): Promise<void> {
    const { intro, creditsStartSec } =
      queryClient.getQueryData<MarkedEpisode>(keyOf(episodesApi.get, { params })) ?? {};
    return call(episodesApi.mark, { params, body: { ...marks, was: { intro, creditsStartSec } } });
  }

  return {
    draft,
    span,
    name,
    saving: isPending,
    error,
    typeName: (typed) => setName({ typed }),
    markStart: () =>
      setDraft({ was, startSec: playheadSec, endSec: endSec > playheadSec ? endSec : undefined }),
    markEnd: () => setDraft({ was, startSec: startSec ?? 0, endSec: playheadSec }),
    edit: (moment) => begin({ ...moment, was: moment }, moment.artistName),
    clear: () => begin({}, ''),
    saveMoment(typed) {
      const artist = momentFields.shape.artistName.safeParse(typed, { error: describeIssue });
      if (!artist.success) return setName({ typed, error: artist.error.issues[0]?.message });
      saveSpan((marked) => {
        const body = { ...marked, artistName: artist.data };
        return was
          ? call(momentsApi.update, { params: { id: was.id }, body: { ...body, was } })
          : call(momentsApi.add, { params, body });
      });
    },
    saveIntro: () => saveSpan((intro) => mark({ intro })),
    saveCredits: () => mutate(() => mark({ creditsStartSec: playheadSec })),
  };
}
