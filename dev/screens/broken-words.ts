/** Runs in the page. Lists the words that had too little room, and so lie on two lines. */
export function findBrokenWords(): string[] {
  const broken = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (text.parentElement?.closest('[aria-hidden="true"]')) continue;
    // An address may well be wider than the screen.
    const prose = (text.textContent ?? '').replace(/\S*(@|:\/\/|[a-z]\.[a-z])\S*/g, (address) =>
      ' '.repeat(address.length),
    );
    const words = prose.matchAll(/[\p{L}\p{M}]+|\p{Sc}?\d[\d,.]*/gu);
    for (const { 0: word, index } of words) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, ...rest] = range.getClientRects();
      if (first && rest.some(({ top }) => top > first.top + first.height / 2)) broken.add(word);
    }
  }
  return [...broken];
}
