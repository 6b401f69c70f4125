import { isSubtitleFile, sortIntoEpisodes, type Named } from './episode-files';
import type { TitleKind } from './kinds';

/** An episode that the title has already. */
export interface HeldEpisode {
  id: string;
  name: string;
  /** The file that its video comes from, unless it has none or that failed. */
  videoName?: string;
  hasSubtitleFiles: boolean;
}

export interface Drop<File, Subtitles = File> {
  /** What each episode gets. One without an `episodeId` is new, and asks for the `number` of its file. */
  additions: { name: string; number?: number; episodeId?: string; video?: File; subtitles: Subtitles[] }[];
  /** The names of the videos that the title has already. */
  repeats: string[];
  leftovers: string[];
}

interface Candidate<File> extends Named {
  dropped?: File;
  held?: HeldEpisode;
}

/**
 * Fits dropped files to a title. Subtitles also pair with the videos of earlier drops, and the same folder
 * dropped again, as after an interrupted upload, adds only what is missing.
 */
export function matchDrop<File extends Named>(
  title: { kind: TitleKind; name: string; episodes: HeldEpisode[] },
  files: File[],
): Drop<File> {
  const present = title.episodes.flatMap((held) =>
    held.videoName ? { name: held.videoName.normalize(), held } : [],
  );
  const presentNames = new Set(present.map(({ name }) => name));
  const arrivals = files.map((dropped) => ({ name: dropped.name.normalize(), dropped }));
  const repeats = new Set(arrivals.map(({ name }) => name).filter((name) => presentNames.has(name)));
  const { episodes, leftovers } = sortIntoEpisodes<Candidate<File>>([
    ...present,
    ...arrivals.filter(({ name }) => !repeats.has(name)),
  ]);

  // A film's only video takes the film's name, and any subtitles whatever theirs.
  const isWholeFilm = title.kind === 'movie' && episodes.length === 1;
  const strays = isWholeFilm ? leftovers.filter(isSubtitleFile) : [];

  const vacant = title.episodes.filter(({ videoName }) => !videoName);
  function claimVacant(name: string): HeldEpisode | undefined {
    const index = vacant.findIndex((episode) => isWholeFilm || episode.name === name);
    return index < 0 ? undefined : vacant.splice(index, 1)[0];
  }

  const additions = episodes.flatMap(({ video, ...sorted }): Drop<File>['additions'] => {
    const subtitles = [...sorted.subtitles, ...strays].flatMap(({ dropped }) => dropped ?? []);
    if (video.held) {
      const cameBefore = repeats.has(video.name) && video.held.hasSubtitleFiles;
      return cameBefore || subtitles.length === 0
        ? []
        : [{ name: video.held.name, episodeId: video.held.id, subtitles }];
    }
    const { name, number } = isWholeFilm ? { name: title.name, number: undefined } : sorted;
    return [{ name, number, episodeId: claimVacant(name)?.id, video: video.dropped, subtitles }];
  });
  const unused = leftovers.filter((file) => file.dropped && !strays.includes(file));
  return { additions, repeats: [...repeats], leftovers: unused.map(({ name }) => name) };
}
