const LINES = [
  ['바람이 바뀌었어.', 'The wind has changed.'],
  ['해 지기 전에 닿을 수 있을까?', 'Will we make it before dark?'],
  ['저 불빛만 따라가면 돼.', 'Just follow that light.'],
  ['여기서 보니까 전부 작아 보여.', 'It all looks so small from here.'],
];

const CUE_MS = 5000;

/** A two-language SMI file. */
export function demoSubtitles(seconds: number): string {
  const cues = Array.from({ length: Math.floor((seconds * 1000) / CUE_MS) }, (_, index) => {
    const [korean, english] = LINES[index % LINES.length] ?? [];
    return `<SYNC Start=${index * CUE_MS + 1000}><P Class=KRCC>${korean}<P Class=ENCC>${english}
<SYNC Start=${(index + 1) * CUE_MS}><P Class=KRCC>&nbsp;<P Class=ENCC>&nbsp;`;
  });
  return `<SAMI><BODY>\n${cues.join('\n')}\n</BODY></SAMI>\n`;
}
