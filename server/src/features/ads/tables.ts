import type { Generated } from 'kysely';

declare module '../../infra/database' {
  interface Tables {
    ads: {
      id: Generated<string>;
      name: string;
      videoKey: string;
      enabled: Generated<boolean>;
      plays: Generated<number>;
      createdAt: Date;
    };
  }
}
