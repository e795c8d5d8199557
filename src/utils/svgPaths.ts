import {createRange} from './numbers';

type Star = {
  centerX: number;
  centerY: number;
  pointCount: number;
  outerRadius: number;
  innerRadius: number;
};

// The ratio at which the outline is that of two squares rotated by 45 degrees.
const OCTAGRAM_INNER_RATIO = 0.765;

/** The SVG path data of a star with one point facing up. */
export const buildStarPath = ({
  centerX,
  centerY,
  pointCount,
  outerRadius,
  innerRadius,
}: Star): string => {
  const vertices = createRange(pointCount * 2).map(index => {
    const angle = (index * Math.PI) / pointCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const x = centerX + radius * Math.sin(angle);
    const y = centerY - radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
};

type OctagramGrid = {
  columnCount: number;
  rowCount: number;
  cellSize: number;
  radius: number;
};

/** The SVG path data of a grid with an eight-pointed star in each cell. */
export const buildOctagramGridPath = ({
  columnCount,
  rowCount,
  cellSize,
  radius,
}: OctagramGrid): string =>
  createRange(columnCount * rowCount)
    .map(index =>
      buildStarPath({
        centerX: ((index % columnCount) + 0.5) * cellSize,
        centerY: (Math.floor(index / columnCount) + 0.5) * cellSize,
        pointCount: 8,
        outerRadius: radius,
        innerRadius: radius * OCTAGRAM_INNER_RATIO,
      }),
    )
    .join('');
