import { basename } from 'node:path';
import { Command } from 'commander';
import { addEpisode, swapEpisodeVideo } from '../features/catalog/episodes/episode-video';
import { MASTER_FILE, videoFile } from '../features/media/hls/files';
import { retireVideo } from '../features/media/retire-video';
import { addSubtitleTracks } from '../features/media/subtitle-tracks';
import { encodeNow } from '../features/media/videos';
import type { Core } from '../infra/core';
import { findTitle, type FoundEpisode, type FoundTitle } from './import-files';
import { withProgress } from './import-progress';
import { refusalOf } from './import-refusals';
import { reviewOf } from './import-review';
import { withCore } from './with-core';

interface Imported {
  episodeId: string;
  /** Its path under MEDIA_DIR, or its key in MEDIA_BUCKET. */
  master: string;
}

export const importCommand = new Command('import')
  .description('make a draft film from a video, or a draft series from a folder of them')
  .argument('<path>', 'a video or a folder; subtitle files named like a video go with it')
  .option('--json', 'print {titleId, episodeId, master}, and for a folder all its episodes too')
  .action(async (path: string, { json }: { json?: boolean }) => {
    const title = await findTitle(path);
    for (const line of reviewOf(title)) console.error(line);
    await withCore(async (core) => {
      const { titleId, episodes } = await importTitle(core, title);
      if (episodes.length < title.episodes.length) process.exitCode = 1;
      if (episodes.length === 0) return;
      console.log(
        json
          ? JSON.stringify({ titleId, ...episodes[0], ...(title.kind === 'series' && { episodes }) })
          : `“${title.name}” is now a draft. Publish it in the editor area, at /editor/titles/${titleId}`,
      );
    });
  });

/** A video that fails leaves a gap in the numbers, and a title with no video at all is not kept. */
async function importTitle(
  core: Core,
  title: FoundTitle,
): Promise<{ titleId: string; episodes: Imported[] }> {
  const createdAt = core.clock.now();
  const { id: titleId } = await core.db
    .insertInto('titles')
    .values({ kind: title.kind, name: title.name, year: createdAt.getFullYear(), createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  const episodes: Imported[] = [];
  for (const episode of title.episodes) {
    const imported = await importEpisode(core, titleId, episode);
    if (imported) episodes.push(imported);
  }
  if (episodes.length === 0) await core.db.deleteFrom('titles').where('id', '=', titleId).execute();
  return { titleId, episodes };
}

async function importEpisode(
  core: Core,
  titleId: string,
  { name, number, path, subtitles }: FoundEpisode,
): Promise<Imported | undefined> {
  const fileName = basename(path);
  const { episodeId, videoKey } = await addEpisode(core, {
    titleId,
    number,
    name,
    source: { path },
    inline: true,
  });
  await addSubtitleTracks(core, videoKey, subtitles);
  const { status, failure, leftOutSubtitles } = await withProgress(
    core.db,
    videoKey,
    fileName,
    encodeNow(core, videoKey),
  );
  if (status !== 'ready') {
    console.error(
      failure ? refusalOf(fileName, failure) : `${fileName} was withdrawn while it was encoding.`,
    );
    await core.db.deleteFrom('episodes').where('pendingVideoKey', '=', videoKey).execute();
    await retireVideo(core, videoKey);
    return undefined;
  }
  await swapEpisodeVideo.run(core, { episodeId }, new AbortController().signal);
  console.error(`${fileName}: 100%`);
  for (const track of leftOutSubtitles)
    console.error(`Left out a subtitle track of ${fileName} that cannot be converted: ${track}.`);
  return { episodeId, master: videoFile(videoKey, MASTER_FILE) };
}
