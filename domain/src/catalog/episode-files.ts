import { episodeFromFile } from './episode-name';

const VIDEO =
  /\.(mp4|m4v|mov|qt|mkv|webm|avi|divx|wmv|asf|flv|f4v|ts|tp|trp|mts|m2ts|m2t|mpg|mpeg|vob|mxf|3gp|3g2|ogv|dv)$/i;
const SUBTITLES = /\.(srt|vtt|ass|ssa|smi|sami)$/i;

/** What operating systems leave in folders, such as macOS's `._film.mp4`. */
const SYSTEM_FILE = /^(\.|thumbs\.db$|desktop\.ini$)/i;

/** The last tag of `film.ko`, `film_kor` or `film.en.forced`. */
const LAST_TAG = /[._-][a-z가-힣]{2,10}$/;

export interface Named {
  name: string;
}

interface EpisodeFiles<File> {
  name: string;
  /** If the file's name has one. */
  number?: number;
  video: File;
  subtitles: File[];
}

export interface SortedFiles<File> {
  episodes: EpisodeFiles<File>[];
  /** Subtitles that match no video, and files that are neither. */
  leftovers: File[];
}

export const isSubtitleFile = ({ name }: Named): boolean => SUBTITLES.test(name);

const stemOf = ({ name }: Named): string => name.replace(/\.[^.]*$/, '');

/** macOS decomposes Hangul in file names, and Windows ignores letter case. */
const comparableStem = (file: Named): string => stemOf(file).normalize('NFKC').toLowerCase().trim();

/** Videos as episodes in natural order (2 before 10), each with the subtitle files of its name. */
export function sortIntoEpisodes<File extends Named>(files: readonly File[]): SortedFiles<File> {
  const collator = new Intl.Collator('ko', { numeric: true });
  const orderKey = (file: File): string => comparableStem(file).replace(/(\D)[\s._-]+/g, '$1');
  const ordered = files
    .filter(({ name }) => !SYSTEM_FILE.test(name))
    .sort((a, b) => collator.compare(orderKey(a), orderKey(b)) || collator.compare(a.name, b.name));

  const episodes = ordered
    .filter(({ name }) => VIDEO.test(name))
    .map((video): EpisodeFiles<File> => {
      const { name, number } = episodeFromFile(stemOf(video));
      return { name: name || video.name, number, video, subtitles: [] };
    });
  const byStem = new Map(episodes.map((episode) => [comparableStem(episode.video), episode]));
  // Subfolders may hold videos of the same name, and then nobody can tell whose the subtitles are.
  for (const [index, { video }] of episodes.entries()) {
    if (video.name === episodes[index + 1]?.video.name) byStem.delete(comparableStem(video));
  }

  function pair(file: File, stem: string): boolean {
    const episode = byStem.get(stem);
    episode?.subtitles.push(file);
    return !!episode || (LAST_TAG.test(stem) && pair(file, stem.replace(LAST_TAG, '')));
  }

  const leftovers = ordered
    .filter(({ name }) => !VIDEO.test(name))
    .filter((file) => !(isSubtitleFile(file) && pair(file, comparableStem(file))));
  return { episodes, leftovers };
}
