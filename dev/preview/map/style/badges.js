import { brand } from '../../../../app/src/config/palettes';

const SIZE = 32;

function badge(color, radius, drawMark) {
  const pen = new OffscreenCanvas(SIZE, SIZE).getContext('2d', {
    willReadFrequently: true,
  });
  pen.fillStyle = color;
  pen.strokeStyle = brand.white;
  pen.lineWidth = 2;
  pen.roundRect(1, 1, SIZE - 2, SIZE - 2, radius);
  pen.fill();
  pen.stroke();
  drawMark?.(pen);
  return pen.getImageData(0, 0, SIZE, SIZE);
}

const TRAIN =
  'M13 8h6q3 0 3 3v8q0 2-2 2h-8q-2 0-2-2v-8q0-3 3-3zM10 15h12M13 21l-2 4M19 21l2 4';

/** The style's icons, drawn here so that it needs no sprite sheet. */
export function addBadges(map) {
  const sharp = { pixelRatio: 2 };
  const middle = [[8, SIZE - 8]];
  const stretchy = { ...sharp, stretchX: middle, stretchY: middle };
  map.addImage('motorway', badge('#4468C4', 6), stretchy);
  map.addImage('a-road', badge('#3C8457', 6), stretchy);
  map.addImage(
    'station',
    badge('#4468C4', 9, pen => pen.stroke(new Path2D(TRAIN))),
    sharp,
  );
}
