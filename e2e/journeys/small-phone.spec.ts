import { getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, publishItem } from '../support/news';

const LONG_TITLE =
  'Intergovernmental telecommunications commission in Antananarivo postpones its long-awaited decision on subsea landing licences until the next parliamentary term';

test.use({ viewport: { width: 320, height: 568 } });

test('a 160-character title at 150% text size stays inside its card', async ({ page }) => {
  await publishItem(page, { title: LONG_TITLE });
  await page.goto('/feed');
  await expect(getVisibleText(page, LONG_TITLE)).toBeVisible();

  const clippedTexts = await getNewsCards(page)
    .filter({ hasText: LONG_TITLE })
    .evaluate((card) => {
      // A browser has no font scale, so this enlarges each text as a phone would.
      const texts = [...card.querySelectorAll<HTMLElement>('[dir]')];
      for (const text of texts) text.style.zoom = '1.5';

      const cardBox = card.getBoundingClientRect();
      const isClipped = (text: HTMLElement) => {
        const box = text.getBoundingClientRect();
        return (
          text.scrollWidth > text.clientWidth ||
          box.right > cardBox.right ||
          box.bottom > cardBox.bottom
        );
      };
      return texts.filter(isClipped).map((text) => text.textContent);
    });

  expect(clippedTexts).toEqual([]);
});
