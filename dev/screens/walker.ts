import assert from 'node:assert/strict';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { DOUBLE_TAP_MS } from '@/constants/layout';
import type { Language } from '@/i18n/languages';
import { findBrokenWords } from './broken-words';
import { createNameTranslator, type Name } from './translate-name';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';

// Longer than any sheet or screen takes to slide.
const ANIMATION_MS = 300;

// A browser outlines what has focus, mirrors its camera, and paints the knob of a switch teal.
const AS_ON_A_PHONE = `
  #dev-tab { display: none }
  :focus { outline: none }
  ::selection { background: none }
  video { transform: none !important }
  div:has(+ input[role="switch"]) { background: white !important; transition: none }`;

export type Walker = ReturnType<typeof createWalker>;

/** Uses the app as a person would, and photographs it. Pictures are numbered in the order taken. */
export function createWalker(page: Page, folder: string, tour: string, language: Language) {
  const { whole, part } = createNameTranslator(language);
  let pictures = 0;
  const find = (name: Name, role: Role | 'textbox' | 'searchbox' = 'button') =>
    page.getByRole(role, { name: whole(name), exact: true }).last();

  return {
    page,
    find,
    /** For a name that is handed straight to `page`. */
    translate: whole,
    tap: async (name: Name, role?: Role) => {
      await find(name, role).click();
      await page.waitForTimeout(DOUBLE_TAP_MS);
    },
    /** Each tap carries its own time, as on a phone, so a busy machine cannot draw the two apart. */
    doubleTap: async (name: Name) => {
      await find(name).hover();
      const box = await find(name).boundingBox();
      assert(box);
      const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      const devTools = await page.context().newCDPSession(page);
      const start = Date.now();
      for (const at of [start, start + DOUBLE_TAP_MS / 2]) {
        for (const type of ['mousePressed', 'mouseReleased'] as const) {
          await devTools.send('Input.dispatchMouseEvent', {
            ...spot,
            type,
            button: 'left',
            clickCount: 1,
            timestamp: at / 1000,
          });
        }
        await page.waitForTimeout(DOUBLE_TAP_MS);
      }
    },
    longPress: (name: Name) => find(name).click({ delay: 700 }),
    type: (label: Name, text: string) =>
      page.getByLabel(whole(label), { exact: true }).locator('visible=true').last().fill(text),
    see: (text: Name) => page.getByText(part(text)).locator('visible=true').last().waitFor(),

    /** Fails unless the control can be tapped without scrolling. */
    inSight: async (name: Name, role?: Role) => {
      const isOnTop = await find(name, role).evaluate((control) => {
        const { x, y, width, height } = control.getBoundingClientRect();
        return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      });
      assert(isOnTop, `${String(name)} is out of sight.`);
    },

    /** Runs one of the dev panel's commands. */
    command: (name: string) => page.evaluate(`devCommands[${JSON.stringify(name)}]()`),

    picture: async (name: string) => {
      await page.waitForTimeout(ANIMATION_MS);
      pictures += 1;
      const file = `${tour}-${String(pictures).padStart(2, '0')}-${name}.png`;
      await page.screenshot({ path: path.join(folder, file), style: AS_ON_A_PHONE });

      const broken = await page.evaluate(findBrokenWords);
      assert.deepEqual(broken, [], `${file} breaks a word across two lines.`);
    },
  };
}
