import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { createDatabase } from './databases';

/** Something that the developer must put right, said in one sentence. */
export class SetupError extends Error {}

export async function requireFfmpeg(): Promise<void> {
  const [ffmpeg, ffprobe] = await Promise.all([
    execa('ffmpeg', ['-encoders'], { reject: false }),
    execa('ffprobe', ['-version'], { reject: false }),
  ]);
  if (ffmpeg.failed || ffprobe.failed) {
    throw new SetupError(
      'ffmpeg and ffprobe must be on PATH: install them with `apt install ffmpeg` or `brew install ffmpeg`.',
    );
  }
  if (!ffmpeg.stdout.includes('libx264')) {
    throw new SetupError(
      "This ffmpeg has no libx264: install a build that has it, such as Debian's or Homebrew's.",
    );
  }
}

export async function requireFreePort(host: string, port: number): Promise<void> {
  if ((await getPort({ host, port })) !== port) {
    throw new SetupError(`Port ${port} is taken: stop whatever uses it, or set PORT to another.`);
  }
}

/** Creates the database if it is missing. */
export async function requireDatabase(url: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect().catch((error: pg.DatabaseError) => {
      if (error.code !== '3D000') throw error;
      return createDatabase(String(client.database));
    });
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} cannot be used (${message || code}): start it, or set DATABASE_URL to a database that you may use.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
