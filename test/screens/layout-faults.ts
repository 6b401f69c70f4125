/** Runs in the page. Looks at the open sheet, or else at the screen on top. Gives its faults and its texts. */
export function inspectPage() {
  const SLACK = 2;
  const AXES = [
    ['overflowX', 'left', 'right', innerWidth],
    ['overflowY', 'top', 'bottom', innerHeight],
  ];
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const all = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (each) =>
        each.checkVisibility({ opacityProperty: true, visibilityProperty: true }) && !each.closest('[inert]'),
    );
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const lineage = (element) =>
    element === document.body ? [] : [element, ...lineage(element.parentElement)];
  const rangeOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  };

  function overflowOf(element, [overflow, start, end, windowSize]) {
    const box = element.getBoundingClientRect();
    for (const holder of lineage(element.parentElement)) {
      const rule = getComputedStyle(holder)[overflow];
      if (rule === 'auto' || rule === 'scroll') return [];
      const edge = holder.getBoundingClientRect();
      if (rule !== 'visible' && Math.max(edge[start] - box[start], box[end] - edge[end]) > SLACK)
        return [`cut off: ${nameOf(element)}`];
    }
    return Math.max(-box[start], box[end] - windowSize) > SLACK
      ? [`outside the window: ${nameOf(element)}`]
      : [];
  }

  const brokenWords = (node) =>
    [...node.data.matchAll(/[A-Za-z]{2,20}|₩?[\d,]{2,}/g)]
      .filter(({ 0: word, index }) => {
        const lines = [...rangeOf(node, index, index + word.length).getClientRects()].map(({ top }) => top);
        return new Set(lines).size > 1;
      })
      .map(([word]) => `broken across lines: "${word}"`);

  const scrollerOf = (element) =>
    lineage(element.parentElement).find((holder) => /auto|scroll/.test(getComputedStyle(holder).overflow));

  /** One that lies wholly on another, as a menu on its card, is meant to. */
  function collide(one, other) {
    const [a, b] = [one, other].map((each) => each.getBoundingClientRect());
    const [across, down] = AXES.map(
      ([, start, end]) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]),
    );
    const covered = [a, b].some(({ width, height }) => width - across < SLACK && height - down < SLACK);
    return Math.min(across, down) > SLACK && !covered && scrollerOf(one) === scrollerOf(other);
  }

  const words = (element) => [...element.childNodes].filter((node) => node.data?.trim());
  const texts = all('*').filter((element) => words(element).length > 0);
  const controls = all('button, a[href], input, textarea, [role][tabindex="0"]');
  const faults = [
    ...[...texts, ...controls].flatMap((element) => AXES.flatMap((axis) => overflowOf(element, axis))),
    ...texts.flatMap(words).flatMap(brokenWords),
    ...controls.flatMap((one, index) =>
      controls
        .slice(index + 1)
        .filter((other) => collide(one, other))
        .map((other) => `overlapping: ${nameOf(one)} and ${nameOf(other)}`),
    ),
  ];
  return { faults, texts: texts.map(({ textContent }) => textContent) };
}
