import { expect } from "@playwright/test";

/** Runs in the page: every fault of the live screen's boxes, in words. */
function findFaults(insets) {
    const faults = [];
    const visible = (element) =>
        element.checkVisibility() && !element.closest("[aria-hidden=true]");
    const nameOf = (element) => element.getAttribute("aria-label") ?? element.textContent;
    const scrollerOf = (element) => {
        for (let up = element.parentElement; up; up = up.parentElement) {
            if (/auto|scroll/.test(getComputedStyle(up).overflow)) return up;
        }
        return null;
    };
    const within = (inner, outer) =>
        inner.left >= outer.left - 1 &&
        inner.right <= outer.right + 1 &&
        inner.top >= outer.top - 1 &&
        inner.bottom <= outer.bottom + 1;
    const overlap = (a, b) => ({
        left: Math.max(a.left, b.left),
        right: Math.min(a.right, b.right),
        top: Math.max(a.top, b.top),
        bottom: Math.min(a.bottom, b.bottom),
    });
    const hasArea = ({ left, right, top, bottom }) => right - left > 1 && bottom - top > 1;

    const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
    const safe = { top, left, right: innerWidth - right, bottom: innerHeight - bottom };
    const targets = "[role=button], [role=checkbox], [role=tab]";
    const parts = [
        ...document.querySelectorAll(`${targets}, [role=img], [data-testid=last-play]`),
    ].filter(visible);

    const shownBoxes = parts.map((part) => {
        const box = part.getBoundingClientRect();
        if (part.matches(targets) && Math.min(box.width, box.height) < 47.9)
            faults.push(`too small: ${nameOf(part)}`);

        for (const text of part.querySelectorAll("[dir=auto]")) {
            const range = document.createRange();
            range.selectNodeContents(text);
            const ink = range.getBoundingClientRect();
            const middle = {
                left: ink.left,
                right: ink.right,
                top: ink.top + ink.height / 4,
                bottom: ink.bottom - ink.height / 4,
            };
            const isCut =
                getComputedStyle(text).textOverflow === "ellipsis" &&
                text.scrollWidth > text.clientWidth;
            // Only a name that the user typed may end in an ellipsis.
            if (isCut ? !/Maximiliano|Thunder/.test(text.textContent) : !within(middle, box))
                faults.push(`clipped: ${text.textContent}`);
        }

        const scroller = scrollerOf(part);
        const shown = scroller ? overlap(box, scroller.getBoundingClientRect()) : box;
        if (hasArea(shown) && !within(shown, safe))
            faults.push(`outside the safe area: ${nameOf(part)}`);
        return shown;
    });

    shownBoxes.forEach((box, index) => {
        const other = shownBoxes.findIndex((each, at) => at > index && hasArea(overlap(box, each)));
        if (other >= 0) faults.push(`overlap: ${nameOf(parts[index])} and ${nameOf(parts[other])}`);
    });
    return faults;
}

export async function expectSoundLayout(page, { insets }) {
    await expect.poll(() => page.evaluate(findFaults, insets)).toEqual([]);
    await expect(page.getByTestId("snap")).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId("undo")).toBeInViewport({ ratio: 1 });
    expect((await page.getByTestId("snap").boundingBox()).height).toBeGreaterThanOrEqual(88);
    await expect(page.locator("[data-testid^=tile-]").first()).toBeInViewport({ ratio: 0.99 });
}

/** Where every tile, SNAP and Undo are. */
export const thumbMap = (page) =>
    page
        .locator("[data-testid*=tile-], [data-testid=snap], [data-testid=undo]")
        .evaluateAll((parts) =>
            Object.fromEntries(
                parts.map((part) => [part.dataset.testid, part.getBoundingClientRect().toJSON()]),
            ),
        );
