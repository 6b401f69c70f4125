export {};

declare module '../../infra/database' {
  interface Tables {
    likes: {
      userId: string;
      titleId: string;
      createdAt: Date;
    };
    watchProgress: {
      userId: string;
      episodeId: string;
      positionSec: number;
      completed: boolean;
      updatedAt: Date;
    };
  }
}
