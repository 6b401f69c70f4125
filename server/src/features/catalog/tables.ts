import type { TitleKind } from '@movietv/domain/catalog/kinds';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../infra/database';

export type TitleRow = Selectable<Tables['titles']>;
export type EpisodeRow = Selectable<Tables['episodes']>;

declare module '../../infra/database' {
  interface Tables {
    titles: {
      id: Generated<string>;
      kind: TitleKind;
      name: string;
      synopsis: Generated<string>;
      year: number;
      posterKey: string | null;
      rating: number | null;
      externalId: string | null;
      isNewRelease: Generated<boolean>;
      price: number | null;
      discountEligible: Generated<boolean>;
      trailerKey: string | null;
      pendingTrailerKey: string | null;
      published: Generated<boolean>;
      withdrawn: Generated<boolean>;
      readyEpisodes: GeneratedAlways<number>;
      visible: GeneratedAlways<boolean>;
      createdAt: Date;
    };
    posterDrafts: {
      key: string;
      createdAt: Date;
    };
    episodes: {
      id: Generated<string>;
      titleId: string;
      number: number;
      name: string;
      videoKey: string | null;
      pendingVideoKey: string | null;
      durationSec: Generated<number>;
      introStartSec: number | null;
      introEndSec: number | null;
      creditsStartSec: number | null;
    };
    stills: {
      id: Generated<string>;
      titleId: string;
      imageKey: string;
      position: GeneratedAlways<number>;
    };
    artistMoments: {
      id: Generated<string>;
      titleId: string;
      episodeId: string | null;
      artistName: string;
      startSec: number;
      endSec: number;
      position: GeneratedAlways<number>;
    };
  }
}
