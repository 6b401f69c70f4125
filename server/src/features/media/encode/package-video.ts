import type { Core } from '../../../infra/core';
import type { Source } from '../source/inspect';
import type { Attempt } from './attempt';
import { publishEmbeddedSubtitles } from './embedded-subtitles';
import { ladderFor } from './ladder';
import { planPasses, workOf, type Pass } from './plan';
import { publishPass } from './publish-pass';
import { runPass } from './run-pass';
import { publishSheets } from './sheets';
import { publishStill } from './still';
import type { Workspace } from './workspace';

/** What every step of packaging works with. Each step is safe to repeat in a later attempt. */
export interface Packaging {
  core: Core;
  attempt: Attempt;
  source: Source;
  workspace: Workspace;
}

/** Makes and stores a video's package. Each part is published as soon as it is done. */
export function packageVideo(packaging: Packaging): Promise<void> {
  const { attempt, source, workspace } = packaging;
  const [preview, rest] = planPasses(source);
  const [top] = ladderFor(source.size);
  const [previewRung = top] = preview.rungs;
  const copies = preview.method === 'copy';

  const done = new Map<Pass, number>();
  const total = (share: (pass: Pass) => number): number =>
    share(preview) * workOf(preview, source) + share(rest) * workOf(rest, source);

  async function make(pass: Pass, publishAfter?: Promise<void>): Promise<void> {
    if (pass.rungs.length === 0) return;
    await runPass(source, pass, workspace, (share) => {
      done.set(pass, share);
      attempt.setProgress(total((each) => done.get(each) ?? 0) / total(() => 1));
    });
    await publishAfter;
    await publishPass(packaging, pass);
  }

  const previewable = make(preview);
  // Copying leaves the cores idle, while an encoded preview needs them all.
  const whole = copies ? make(rest, previewable) : previewable.then(() => make(rest));
  return workspace.finish([
    previewable,
    whole,
    previewable.then(() => publishEmbeddedSubtitles(packaging)),
    previewable.then(() => publishSheets(packaging, previewRung)),
    (copies ? previewable : whole).then(() => publishStill(packaging, top)),
  ]);
}
