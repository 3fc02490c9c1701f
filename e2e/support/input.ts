/** Sends each of `states` as IME composition text, and calls `afterEach` while it is uncommitted. */
export async function composeText(
  page,
  states,
  afterEach = async (_state) => undefined,
) {
  const session = await page.context().newCDPSession(page);
  for (const text of states) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await afterEach(text);
  }
  await session.send('Input.insertText', { text: states.at(-1) });
}

export async function dragTouch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [from]);
  for (const ratio of [0.1, 0.2, 0.4, 0.7, 1])
    await sendTouch('touchMove', [
      {
        x: from.x + (to.x - from.x) * ratio,
        y: from.y + (to.y - from.y) * ratio,
      },
    ]);
  await sendTouch('touchEnd', []);
}
