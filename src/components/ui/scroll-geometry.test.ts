import { calculateScrollOffset } from "./scroll-geometry";

const VIEWPORT = { top: 200, height: 400 };

it.each([
  ["keeps the offset for a visible target", { top: 300, height: 100 }, 200],
  ["scrolls down to the end of a target", { top: 550, height: 100 }, 262],
  ["scrolls up past a target's control", { top: 150, height: 20 }, 54],
  ["stops at the start of the content", { top: 50, height: 20 }, 0],
  ["shows the start of a tall target", { top: 500, height: 600 }, 500],
])("%s", (_title, target, expectedOffset) => {
  expect(calculateScrollOffset(target, VIEWPORT)).toBe(expectedOffset);
});
