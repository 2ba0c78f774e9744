import { rectangleOf } from './loop';
import { rotate } from './point';
import { smallestRectangle } from './smallest-rectangle';
import { moveSpan } from './span';

const turned = (loop, angle) => loop.map((span) => moveSpan(span, (point) => rotate(point, angle)));

test.each([0, 0.3, 1, Math.PI / 2, 4])('the same rectangle is found round a shape turned by %d', (angle) => {
  const plain = rectangleOf(3200, 600);
  const roundEnded = plain.map((span, index) => (index === 1 ? { ...span, sweep: Math.PI } : span));
  expect(smallestRectangle(turned(plain, angle))).toMatchObject({ lengthMm: 3200, widthMm: 600 });
  expect(smallestRectangle(turned(roundEnded, angle))).toMatchObject({ lengthMm: 3500, widthMm: 600 });
});
