import { expect } from '@playwright/test';

/** Asserts that `block` starts at the top of the `startSlot` row and ends at the top of `endSlot`. */
export async function expectBlockSpan(app, block, startSlot, endSlot) {
  const getSlotTop = async (time) =>
    (await app.getButton(`Book ${time}`).boundingBox()).y;
  await expect(async () => {
    const { y, height } = await block.boundingBox();
    expect([y, y + height]).toEqual([
      await getSlotTop(startSlot),
      await getSlotTop(endSlot),
    ]);
  }).toPass({ timeout: 15_000 });
}
