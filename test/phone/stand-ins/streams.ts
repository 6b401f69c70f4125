const { node } = backend;

async function download(url) {
  const response = await node.fetch(url);
  if (!response.ok) throw new Error('Source error');
  return response.text();
}

const entriesOf = (playlist, url) => playlist.match(/^[^#\s].*/gm).map((entry) => new URL(entry, url).href);

/** Follows a master playlist down to its newest segment, as far as a player must before it can show anything. */
export async function openStream(masterUrl) {
  const [url] = entriesOf(await download(masterUrl), masterUrl);
  const playlist = await download(url);
  await download(entriesOf(playlist, url).at(-1));
  const lengths = [...playlist.matchAll(/#EXTINF:([\d.]+)/g)].map(([, seconds]) => Number(seconds));
  return {
    isLive: !playlist.includes('#EXT-X-ENDLIST'),
    duration: lengths.reduce((sum, each) => sum + each),
  };
}
