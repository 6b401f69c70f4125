import { execa } from 'execa';

export interface Encoding {
  /** An MP4 with sound. Each of its video streams becomes a rung. */
  video: string;
  /** A multiple of the time between its keyframes. */
  segmentSec?: number;
  format?: 'mpegts' | 'fmp4';
}

/** Plays a file round and round in real time, and uploads it as HLS until `signal` aborts. Nothing is re-encoded. */
export async function runEncoder(
  { video, segmentSec = 2, format = 'mpegts' }: Encoding,
  origin: string,
  signal: AbortSignal,
): Promise<void> {
  const { stdout: rungs } = await execa({
    lines: true,
  })`ffprobe -v error -select_streams v -show_entries stream=index -of csv=p=0 ${video}`;
  const tracks = [...rungs.map((_, rung) => `v:${rung},agroup:sound`), 'a:0,agroup:sound,default:yes'];
  const words = [
    ['-nostdin', '-v', 'error'],
    ['-re', '-stream_loop', '-1', '-i', video],
    ['-map', '0:v', '-map', '0:a:0', '-c', 'copy'],
    ['-f', 'hls', '-hls_segment_type', format, '-hls_time', `${segmentSec}`, '-hls_list_size', '30'],
    ['-hls_flags', 'delete_segments+independent_segments'],
    ['-var_stream_map', tracks.join(' '), '-master_pl_name', 'live.m3u8'],
    ['-method', 'PUT', `${origin}/track-%v-.m3u8`],
  ];
  try {
    // Killed outright, as an encoder that crashes: it gets no chance to mark its playlists as ended.
    await execa('ffmpeg', words.flat(), { cancelSignal: signal, killSignal: 'SIGKILL' });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
