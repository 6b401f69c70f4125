import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join, parse, resolve } from 'node:path';
import { isSubtitleFile, sortIntoEpisodes } from '@movietv/domain/catalog/episode-files';
import { nameFromFile } from '@movietv/domain/catalog/episode-name';
import { numberEpisodes } from '@movietv/domain/catalog/episode-numbers';
import type { TitleKind } from '@movietv/domain/catalog/kinds';
import { ApiError } from '@movietv/domain/errors';
import type { CueTrack } from '../features/media/subtitles/cue';
import { readSubtitles } from '../features/media/subtitles/read-subtitles';
import { refusalOf } from './import-refusals';

const SUBTITLES_FOLDER = /^(subs?|subtitles?|자막)$/i;

export interface FoundTrack extends CueTrack {
  fileName: string;
}

export interface FoundEpisode {
  name: string;
  number: number;
  path: string;
  subtitles: FoundTrack[];
}

export interface FoundTitle {
  kind: TitleKind;
  name: string;
  episodes: FoundEpisode[];
  /** Names of the files that are neither a video nor the subtitles of one. */
  leftovers: string[];
}

/** A file is a film, and a folder a series. Subtitles are read now, so that a bad one stops nothing halfway. */
export async function findTitle(typedPath: string): Promise<FoundTitle> {
  // npm runs scripts from the project's root, and says in INIT_CWD where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', typedPath);
  if (!existsSync(path)) throw new Error(`There is no file or folder at ${path}.`);
  return (await stat(path)).isDirectory() ? findSeries(path) : findFilm(path);
}

async function findSeries(folder: string): Promise<FoundTitle> {
  const sorted = sortIntoEpisodes(await filesIn(folder));
  if (sorted.episodes.length === 0) throw new Error(`There are no videos in ${folder}.`);
  const episodes: FoundEpisode[] = [];
  for (const { name, number, video, subtitles } of numberEpisodes(sorted.episodes, [])) {
    episodes.push({ name, number, path: video.path, subtitles: await readTracks(subtitles) });
  }
  const leftovers = sorted.leftovers.map(({ name }) => name);
  return { kind: 'series', name: nameFromFile(basename(folder)), episodes, leftovers };
}

async function findFilm(path: string): Promise<FoundTitle> {
  const beside = (await filesIn(dirname(path))).filter(isSubtitleFile);
  const [paired] = sortIntoEpisodes([{ name: basename(path), path }, ...beside]).episodes;
  const name = nameFromFile(parse(path).name);
  const subtitles = await readTracks(paired?.subtitles ?? []);
  return { kind: 'movie', name, episodes: [{ name, number: 1, path, subtitles }], leftovers: [] };
}

interface LocalFile {
  name: string;
  path: string;
}

async function filesIn(folder: string): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const file = { name: entry.name, path: join(folder, entry.name) };
    const holdsSubtitles = entry.isDirectory() && SUBTITLES_FOLDER.test(entry.name.normalize());
    files.push(...(holdsSubtitles ? await filesIn(file.path) : [file]));
  }
  return files;
}

async function readTracks(subtitles: LocalFile[]): Promise<FoundTrack[]> {
  const tracks: FoundTrack[] = [];
  for (const file of subtitles) {
    try {
      const read = readSubtitles(await readFile(file.path), file.name);
      tracks.push(...read.map((track) => ({ ...track, fileName: file.name })));
    } catch (cause) {
      throw cause instanceof ApiError ? new Error(refusalOf(file.name, cause), { cause }) : cause;
    }
  }
  return tracks;
}
