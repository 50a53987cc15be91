import { imageOf, INK, pictureOf, type Picture } from './picture';

const inkPoints = ({ data, width, height }: Picture): [x: number, y: number][] => {
  const points: [number, number][] = [];
  for (let y = 0; y < height; y += 3) {
    for (let x = y % 2; x < width; x += 3) if ((data[y * width + x] as number) < INK) points.push([x, y]);
  }
  const every = Math.ceil(points.length / 30_000);
  return points.filter((_, index) => index % every === 0);
};

/** The turn, up to 15° either way, at which ink gathers most sharply into lines. */
const skewDegrees = (picture: Picture): number => {
  const points = inkPoints(picture);
  const reach = picture.width + picture.height;
  const sharpness = (degrees: number): number => {
    const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
    const lines = new Float64Array(reach);
    for (const [x, y] of points) (lines[((y * cos - x * sin + reach) / 3) | 0] as number)++;
    return lines.reduce((total, count) => total + count * count, 0);
  };
  const bestAround = (centre: number, step: number, steps: number): number =>
    Array.from({ length: 2 * steps + 1 }, (_, index) => centre + (index - steps) * step)
      .map((degrees) => ({ degrees, score: sharpness(degrees) }))
      .reduce((best, next) => (next.score > best.score ? next : best)).degrees;
  return bestAround(bestAround(0, 0.5, 30), 0.1, 4);
};

/** Turns the page by a multiple of 90° and levels its lines. */
export const straighten = async (picture: Picture, turnDegrees: number): Promise<Picture> => {
  const turned = await pictureOf(imageOf(picture).rotate(turnDegrees));
  return pictureOf(imageOf(turned).rotate(-skewDegrees(turned), { background: 'white' }));
};
